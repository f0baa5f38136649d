import { strings } from '../strings';

export const legal = strings({ en: {}, ko: {} });
