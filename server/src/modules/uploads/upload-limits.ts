export const MAX_FILE_SIZE_BYTES = 20 * 1024 * 1024;
export const MAX_PHOTO_COUNT = 20;
export const MAX_PDF_COUNT = 10;
export const MAX_POLICY_PAGE_COUNT = 500;
export const MAX_DAILY_UPLOAD_COUNT = 50;
