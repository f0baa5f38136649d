import { strings } from '../strings';

export const profile = strings({ en: {}, ko: {} });
