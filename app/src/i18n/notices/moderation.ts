import type { MODERATION_NOTICES } from '@naranhi/domain/moderation/notices';

import type { NoticeTexts } from './noticeTexts';

export const moderation: NoticeTexts<typeof MODERATION_NOTICES> = { en: {}, ko: {} };
