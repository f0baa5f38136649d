import { strings } from '../strings';

export const requestDetail = strings({ en: {}, ko: {} });
