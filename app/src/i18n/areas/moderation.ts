import { strings } from '../strings';

export const moderation = strings({ en: {}, ko: {} });
