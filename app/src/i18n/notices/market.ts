import type { MARKET_NOTICES } from '@naranhi/domain/notifications/notification';

import type { NoticeTexts } from './noticeTexts';

export const market: NoticeTexts<typeof MARKET_NOTICES> = {
  en: {
    offer_received: { title: 'New offer', body: '{{alias}} sent an offer for {{subject}}.' },
    offer_withdrawn: {
      title: 'Offer withdrawn',
      body: '{{alias}} withdrew their offer for {{subject}}.',
    },
    offer_selected: {
      title: 'Your offer was selected',
      body: 'The deal room for {{subject}} is open, with both contacts.',
    },
    offer_declined: {
      title: 'Your offer was not selected',
      body: 'Another offer was chosen for {{subject}}.',
    },
    offer_lapsed: {
      title: 'The request has ended',
      body: '{{subject}} ended with no offer selected.',
    },
    request_expired: {
      title: 'Your request has expired',
      body: '{{subject}} is no longer open. You can repost it.',
    },
    request_reposted: {
      title: 'A request is open again',
      body: '{{subject}} was reposted. You can send a new offer.',
    },
    listing_matched: { title: 'A new listing matches', body: '{{subject}} fits your request.' },
    deal_completed: { title: 'Deal completed', body: 'The deal for {{subject}} is completed.' },
    deal_cancelled: { title: 'Deal cancelled', body: 'The deal for {{subject}} was cancelled.' },
  },
  ko: {
    offer_received: { title: '새 제안', body: '{{subject}}: {{alias}} 님이 제안을 보냈어요.' },
    offer_withdrawn: { title: '제안 철회', body: '{{subject}}: {{alias}} 님이 제안을 철회했어요.' },
    offer_selected: {
      title: '내 제안이 선택됐어요',
      body: '{{subject}} 거래방에서 연락처를 확인하세요.',
    },
    offer_declined: {
      title: '이번에는 선택되지 않았어요',
      body: '{{subject}} 요청에 다른 제안이 선택됐어요.',
    },
    offer_lapsed: { title: '요청이 끝났어요', body: '{{subject}} 요청이 선택 없이 끝났어요.' },
    request_expired: {
      title: '요청 기간이 끝났어요',
      body: '{{subject}} 요청을 다시 올릴 수 있어요.',
    },
    request_reposted: {
      title: '요청이 다시 올라왔어요',
      body: '{{subject}} 요청에 새 제안을 보낼 수 있어요.',
    },
    listing_matched: { title: '조건에 맞는 새 매물', body: '{{subject}} 매물이 내 조건에 맞아요.' },
    deal_completed: { title: '거래 완료', body: '{{subject}} 거래가 완료됐어요.' },
    deal_cancelled: { title: '거래 취소', body: '{{subject}} 거래가 취소됐어요.' },
  },
};
