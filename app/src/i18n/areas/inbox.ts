import { strings } from '../strings';

export const inbox = strings({ en: {}, ko: {} });
