import { strings } from '../strings';

export const signUp = strings({ en: {}, ko: {} });
