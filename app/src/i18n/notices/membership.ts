import type { MEMBERSHIP_NOTICES } from '@naranhi/domain/membership/notices';

import type { NoticeTexts } from './noticeTexts';

export const membership: NoticeTexts<typeof MEMBERSHIP_NOTICES> = { en: {}, ko: {} };
