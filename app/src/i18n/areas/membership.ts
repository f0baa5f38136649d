import { strings } from '../strings';

export const membership = strings({ en: {}, ko: {} });
