import { strings } from '../strings';

export const community = strings({ en: {}, ko: {} });
