import type { VERIFICATION_NOTICES } from '@naranhi/domain/verification/notices';

import type { NoticeTexts } from './noticeTexts';

export const verification: NoticeTexts<typeof VERIFICATION_NOTICES> = { en: {}, ko: {} };
