export const MAX_PRICE_MINOR = 99_999_999;
export const MAX_PRODUCT_COUNT = 50_000;
export const MAX_TAX_COUNT = 50;
export const MAX_LINE_COUNT = 250;
export const MAX_LINE_QTY = 9_999;
/** Largest absolute stock count that a seller can type or import. Sales may move stock past it. */
export const MAX_STOCK = 9_999_999;
export const MAX_RECOGNITION_PHOTO_BYTES = 2 * 1024 * 1024;
export const MAX_CSV_BYTES = 20 * 1024 * 1024;
export const MAX_DAILY_RECEIPT_EMAILS = 500;

export const MAX_PRODUCT_NAME_LENGTH = 120;
export const MAX_CODE_LENGTH = 64;
export const MAX_CATEGORY_LENGTH = 60;
export const MAX_DESCRIPTION_LENGTH = 1_000;
export const MAX_TAX_NAME_LENGTH = 40;
export const MAX_PROFILE_NAME_LENGTH = 80;
