import type { COMMUNITY_NOTICES } from '@naranhi/domain/community/notices';

import type { NoticeTexts } from './noticeTexts';

export const community: NoticeTexts<typeof COMMUNITY_NOTICES> = { en: {}, ko: {} };
