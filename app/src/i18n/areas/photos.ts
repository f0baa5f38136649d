import { strings } from '../strings';

export const photos = strings({ en: {}, ko: {} });
