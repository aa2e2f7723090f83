export * from './actions';
export * from './createShop';
export * from './createTestDevice';
export * from './launchApp';
