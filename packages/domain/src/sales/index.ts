export * from './buildTransaction';
export * from './getLocalDate';
export * from './mergeSummaries';
export * from './paymentStates';
export * from './refunds';
export * from './salesSummary';
export * from './suggestTenders';
export * from './summarizeSales';
