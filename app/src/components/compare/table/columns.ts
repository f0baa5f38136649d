import { GUTTER } from '../../../theme/shape';
import { typeSteps } from '../../../theme/type';
import type { ComparisonRow } from '../wording/comparison';

export const COLUMN_GAP = 8;

/** Room for an alias with its verified mark. */
const NARROWEST = 100;
/** The share of a column left showing at the screen's edge, to say that there is more. */
const PEEK = 0.35;
/** In points. That share shrinks to this before a whole column is given up. */
const LEAST_PEEK = 20;

/**
 * The columns share the screen where their longest amount fits. Otherwise they are made wide
 * enough for it, and the table scrolls sideways.
 */
export function columnWidthFor(
  rows: ComparisonRow[],
  columnCount: number,
  screen: { width: number; fontScale: number },
): number {
  const amountWidths = rows
    .flatMap(({ cells }) => cells)
    .map(({ fact }) => (fact?.amountKrw === undefined ? 0 : widthOf(fact.text)));
  // Text is shrunk before a column outgrows the screen, where its end could never be scrolled to.
  const needed = Math.min(
    Math.max(NARROWEST, ...amountWidths) * screen.fontScale,
    screen.width - 2 * GUTTER,
  );

  const shared = (screen.width - 2 * GUTTER + COLUMN_GAP) / columnCount - COLUMN_GAP;
  if (shared >= needed) return Math.floor(shared);

  const room = screen.width - GUTTER;
  const wholeColumns = Math.max(1, Math.floor((room - LEAST_PEEK) / (needed + COLUMN_GAP)));
  return Math.ceil(Math.max(needed, room / (wholeColumns + PEEK) - COLUMN_GAP));
}

/** Scrolls by whole columns, so that one always comes to rest under the row labels. */
export function tableWidthFor(
  columnWidth: number,
  columnCount: number,
  screenWidth: number,
): number {
  const pitch = columnWidth + COLUMN_GAP;
  const overflow = columnCount * pitch - COLUMN_GAP - (screenWidth - 2 * GUTTER);
  return screenWidth + Math.max(0, Math.ceil(overflow / pitch)) * pitch;
}

/** An estimate, so that the table is drawn once and does not jump after being measured. */
function widthOf(amount: string): number {
  const ems = [...amount].reduce((sum, character) => sum + emsOf(character), 0);
  return ems * typeSteps.strong.fontSize;
}

function emsOf(character: string): number {
  if (/[,\s]/.test(character)) return 0.3;
  return /\w/.test(character) ? 0.6 : 1;
}
