import { strings } from '../strings';

export const deals = strings({ en: {}, ko: {} });
