import { strings } from '../strings';

export const brokerage = strings({ en: {}, ko: {} });
