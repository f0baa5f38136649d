import { strings } from '../strings';

export const matches = strings({ en: {}, ko: {} });
