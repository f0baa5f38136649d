import { strings } from '../strings';

export const requests = strings({ en: {}, ko: {} });
