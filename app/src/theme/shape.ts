export const radius = { tile: 12, card: 16, panel: 20, section: 24, pill: 999 };

/** From the edge of the screen to its content. */
export const GUTTER = 20;

/** The least height and width of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** Values for `boxShadow`. */
export const shadows = {
  card: '0 2px 8px rgba(0, 0, 0, 0.04)',
  section: '0 1px 8px rgba(0, 0, 0, 0.07)',
  bar: '0 -2px 12px rgba(27, 28, 30, 0.06)',
  floating: '0 6px 12px rgba(0, 0, 0, 0.18)',
  dialog: '0 12px 24px rgba(0, 0, 0, 0.18)',
};
