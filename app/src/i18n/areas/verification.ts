import { strings } from '../strings';

export const verification = strings({ en: {}, ko: {} });
