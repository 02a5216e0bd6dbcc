/** Longer text is kept and saved, but blocks export. */
export const MAX_VALUE_LENGTH = 300;
export const MAX_LABEL_LENGTH = 40;
export const MAX_TITLE_LINE_LENGTH = 40;
export const MAX_HEADER_LINE_LENGTH = 60;
/** Longer text is not laid out in the preview either, where it could block a cheap phone for many seconds. */
export const MAX_PREVIEW_TEXT_LENGTH = 3_000;

export const MIN_AGE = 18;
export const MAX_AGE = 100;

export const MAX_FIELD_COUNT = 500;
export const MAX_BIODATA_COUNT = 500;
export const MAX_BACKUP_MEGABYTES = 500;

export const PHOTO_WIDTH_PX = 900;
export const PHOTO_HEIGHT_PX = 1200;
export const PHOTO_JPEG_QUALITY = 0.85;
/** The uncropped copy is kept larger than the crop, so that a tight re-crop stays sharp. */
export const MAX_ORIGINAL_SIDE_PX = 2400;
export const MAX_HEADER_IMAGE_SIDE_PX = 800;
export const MAX_PICTURE_MEGABYTES = 50;
export const MAX_PICTURE_MEGAPIXELS = 210;
