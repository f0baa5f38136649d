import { strings } from '../strings';

export const browse = strings({ en: {}, ko: {} });
