export const radius = {
  badge: 8,
  tile: 12,
  input: 16,
  button: 16,
  card: 20,
  bubble: 20,
  bubbleTail: 6,
  sheet: 28,
  tabBar: 24,
  pill: 999,
};

/** The horizontal padding of a screen. Other spacing is a multiple of 4. */
export const SCREEN_PADDING = 16;
export const SHEET_PADDING = 20;
/** The space between a focused input and the keyboard, which shows its error and the button below it. */
export const FOCUSED_INPUT_MARGIN = 96;
export const MIN_TARGET_SIZE = 44;
export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.45;
