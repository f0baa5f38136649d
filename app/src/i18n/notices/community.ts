import type { COMMUNITY_NOTICES } from '@naranhi/domain/community/notices';

import type { NoticeTexts } from './noticeTexts';

export const community: NoticeTexts<typeof COMMUNITY_NOTICES> = {
  en: { post_commented: { title: 'New comment', body: 'Someone commented on “{{title}}”.' } },
  ko: { post_commented: { title: '새 댓글', body: '‘{{title}}’ 글에 댓글이 달렸어요.' } },
};
