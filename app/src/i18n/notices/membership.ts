import type { MEMBERSHIP_NOTICES } from '@naranhi/domain/membership/notices';

import type { NoticeTexts } from './noticeTexts';

export const membership: NoticeTexts<typeof MEMBERSHIP_NOTICES> = {
  en: {
    plus_granted: {
      title: 'You are on Plus',
      body: 'There is no cap on your open requests until {{at}}.',
    },
    plus_renewed: { title: 'Plus is renewed', body: 'It now runs until {{at}}.' },
    plus_declined: { title: 'Your request for Plus was declined', body: 'Reason: {{reason}}' },
    plus_ending: {
      title: 'Plus ends soon',
      body: 'It runs until {{at}}. Open requests stay open after that, and you can renew now.',
    },
    plus_ended: {
      title: 'Plus has ended',
      body: 'Your open requests stay open. The Free limit applies to new ones.',
    },
    auto_reposted: {
      title: 'Your request reposted itself',
      body: '{{subject}} expired, and a copy is open for new offers.',
    },
    auto_repost_date_passed: {
      title: 'Your request could not repost itself',
      body: '{{subject}} expired, and its date has passed. Repost it with a new date.',
    },
    auto_repost_plus_ended: {
      title: 'Your request could not repost itself',
      body: '{{subject}} expired, and Plus has ended. You can repost it yourself.',
    },
  },
  ko: {
    plus_granted: {
      title: '플러스가 시작됐어요',
      body: '{{at}}까지 요청을 개수 제한 없이 올릴 수 있어요.',
    },
    plus_renewed: { title: '플러스가 연장됐어요', body: '{{at}}까지 이용할 수 있어요.' },
    plus_declined: { title: '플러스 신청이 반려됐어요', body: '사유: {{reason}}' },
    plus_ending: {
      title: '플러스가 곧 끝나요',
      body: '{{at}}까지 이용할 수 있어요. 끝나도 모집 중인 요청은 그대로이고, 지금 연장할 수도 있어요.',
    },
    plus_ended: {
      title: '플러스가 끝났어요',
      body: '모집 중인 요청은 그대로예요. 새 요청부터 무료 한도가 적용돼요.',
    },
    auto_reposted: {
      title: '요청을 자동으로 다시 올렸어요',
      body: '{{subject}} 요청이 만료되어 같은 내용으로 새 제안을 받고 있어요.',
    },
    auto_repost_date_passed: {
      title: '자동으로 다시 올리지 못했어요',
      body: '{{subject}} 요청의 희망 날짜가 지났어요. 새 날짜로 다시 올려 주세요.',
    },
    auto_repost_plus_ended: {
      title: '자동으로 다시 올리지 못했어요',
      body: '플러스가 끝나서 {{subject}} 요청이 그대로 만료됐어요. 직접 다시 올릴 수 있어요.',
    },
  },
};
