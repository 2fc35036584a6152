export const SCREEN_GUTTER = 16;
export const CARD_GAP = 12;
export const CARD_RADIUS = 16;
export const HEADER_HEIGHT = 52;
export const FOOTER_HEIGHT = 56;
export const TWO_COLUMN_MIN_WIDTH = 700;
export const MAX_CONTENT_WIDTH = 680;
export const MAX_LIST_WIDTH = 1120;

/** Limits text scaling in the header and tab pills, whose height is fixed. */
export const MAX_PILL_FONT_SCALE = 1.35;
