/** All values are in points. Other spacing is a multiple of 4. */
export const SCREEN_MARGIN = 16;
export const MIN_TOUCH_SIZE = 44;
/** Lists and forms stay this narrow on a tablet. */
export const MAX_CONTENT_WIDTH = 680;
export const RADII = { small: 8, control: 14, card: 18, sheet: 24, pill: 999 };
