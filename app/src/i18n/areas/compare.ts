import { strings } from '../strings';

export const compare = strings({ en: {}, ko: {} });
