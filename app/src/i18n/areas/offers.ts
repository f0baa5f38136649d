import { strings } from '../strings';

export const offers = strings({ en: {}, ko: {} });
