import { colors } from './colors';

/** Pale tints of the theme, so that navy pins stand out. */
export const mapColors = {
  land: colors.panel,
  surroundings: colors.inset,
  water: '#C3D6F5',
  forest: '#D9E8E1',
  park: '#E1EEE7',

  street: colors.card,
  streetEdge: colors.inset,
  highway: '#F6E3BC',
  border: colors.hairline,

  areaName: colors.primary,
  placeName: colors.secondary,
  minorName: colors.quiet,
  parkName: colors.control,
  complex: colors.accent,
  complexName: colors.accentText,
  nameHalo: colors.card,

  /** Around a picked place, and over a seeker's radius. */
  halo: 'rgba(18, 42, 71, 0.18)',
  haloEdge: colors.primary,
};
