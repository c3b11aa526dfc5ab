export const SPACING = { gutter: 20, section: 16, item: 12, tight: 6 };

export const RADIUS = { input: 12, button: 14, card: 20, dialog: 28, pill: 999 };

export const MIN_TOUCH_SIZE = 48;
