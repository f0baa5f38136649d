import type { BROKERAGE_NOTICES } from '@naranhi/domain/brokerage/notices';

import type { NoticeTexts } from './noticeTexts';

export const brokerage: NoticeTexts<typeof BROKERAGE_NOTICES> = { en: {}, ko: {} };
