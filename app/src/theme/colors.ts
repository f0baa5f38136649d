export const colors = {
  primary: '#122A47',
  onPrimary: '#FFFFFF',
  onPrimarySoft: '#B1C8EC',
  /** A meter's empty part, on a primary block. */
  trackOnPrimary: '#31455F',

  /** Rings and decoration. As text it is legible only on primary; elsewhere use `accentText`. */
  accent: '#D1A14E',
  accentText: '#7D5705',
  highlight: '#FEC972',
  onHighlight: '#785300',
  notice: '#FAF4EA',

  page: '#FAF9FC',
  card: '#FFFFFF',
  panel: '#F5F3F6',
  field: '#E9E7EA',
  inset: '#E3E2E5',
  hairline: '#C4C6CE',
  outline: '#8A8D94',

  heading: '#00152E',
  text: '#1B1C1E',
  secondary: '#44474D',
  quiet: '#626368',

  /** Field labels, switches, ticks and the verified mark. */
  control: '#006A69',
  info: '#D4E3FF',
  success: '#A3F0EE',
  onSuccess: '#00504F',
  danger: '#BA1A1A',
  dangerSoft: '#FFDAD6',
  warning: '#FEF3C7',
  onWarning: '#78350F',

  scrim: 'rgba(18, 42, 71, 0.55)',
};
export type Color = keyof typeof colors;

/** Fills, each with the colour that is legible on it. */
export const tones = {
  plain: { fill: 'field', ink: 'text' },
  soft: { fill: 'panel', ink: 'primary' },
  primary: { fill: 'primary', ink: 'onPrimary' },
  accent: { fill: 'accentText', ink: 'onPrimary' },
  notice: { fill: 'notice', ink: 'accentText' },
  info: { fill: 'info', ink: 'heading' },
  waiting: { fill: 'highlight', ink: 'onHighlight' },
  success: { fill: 'success', ink: 'onSuccess' },
  ended: { fill: 'inset', ink: 'secondary' },
  danger: { fill: 'dangerSoft', ink: 'danger' },
} as const satisfies Record<string, { fill: Color; ink: Color }>;
export type Tone = keyof typeof tones;
