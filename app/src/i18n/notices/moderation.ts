import type { MODERATION_NOTICES } from '@naranhi/domain/moderation/notices';

import type { NoticeTexts } from './noticeTexts';

export const moderation: NoticeTexts<typeof MODERATION_NOTICES> = {
  en: {
    post_under_review: {
      title: 'Your post is hidden for review',
      body: 'Several people reported “{{title}}”. Reason: {{reason}}',
    },
    post_hidden: {
      title: 'Your post was hidden',
      body: 'A moderator hid “{{title}}”. Reason: {{reason}}',
    },
    post_restored: { title: 'Your post is back', body: 'Everyone can see “{{title}}” again.' },
    comment_under_review: {
      title: 'Your comment is hidden for review',
      body: 'Several people reported your comment on “{{title}}”. Reason: {{reason}}',
    },
    comment_hidden: {
      title: 'Your comment was hidden',
      body: 'A moderator hid your comment on “{{title}}”. Reason: {{reason}}',
    },
    comment_restored: {
      title: 'Your comment is back',
      body: 'Everyone can see your comment on “{{title}}” again.',
    },
    offer_taken_down: {
      title: 'Your offer was withdrawn',
      body: 'A moderator withdrew your offer for {{subject}}. Reason: {{reason}}',
    },
    request_taken_down: {
      title: 'Your request was closed',
      body: 'A moderator closed {{subject}}. Reason: {{reason}}',
    },
  },
  ko: {
    post_under_review: {
      title: '내 글이 검토를 위해 숨겨졌어요',
      body: '‘{{title}}’ 글에 신고가 여러 건 들어왔어요. 사유: {{reason}}',
    },
    post_hidden: {
      title: '내 글이 숨김 처리됐어요',
      body: '운영자가 ‘{{title}}’ 글을 숨겼어요. 사유: {{reason}}',
    },
    post_restored: {
      title: '내 글이 복구됐어요',
      body: '‘{{title}}’ 글을 다시 모두가 볼 수 있어요.',
    },
    comment_under_review: {
      title: '내 댓글이 검토를 위해 숨겨졌어요',
      body: '‘{{title}}’ 글에 단 댓글에 신고가 여러 건 들어왔어요. 사유: {{reason}}',
    },
    comment_hidden: {
      title: '내 댓글이 숨김 처리됐어요',
      body: '운영자가 ‘{{title}}’ 글에 단 댓글을 숨겼어요. 사유: {{reason}}',
    },
    comment_restored: {
      title: '내 댓글이 복구됐어요',
      body: '‘{{title}}’ 글에 단 댓글을 다시 모두가 볼 수 있어요.',
    },
    offer_taken_down: {
      title: '내 제안이 철회됐어요',
      body: '운영자가 {{subject}} 요청에 보낸 제안을 철회했어요. 사유: {{reason}}',
    },
    request_taken_down: {
      title: '내 요청이 마감됐어요',
      body: '운영자가 {{subject}} 요청을 마감했어요. 사유: {{reason}}',
    },
  },
};
