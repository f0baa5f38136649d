import { strings } from '../strings';

export const home = strings({
  en: {
    openRequests: 'My open requests',
    myRequests: 'My requests',
    states: { open: 'Open', past: 'Past' },
    noRequests: 'No requests yet — post your first one.',
    postRequest: 'Post a request',
    from: 'From {{amount}}',
    newOffers: '{{count}} new',
  },
  ko: {
    openRequests: '모집 중인 요청',
    myRequests: '내 요청',
    states: { open: '모집 중', past: '지난 요청' },
    noRequests: '아직 요청이 없어요. 첫 요청을 올려 보세요.',
    postRequest: '요청 올리기',
    from: '최저 {{amount}}',
    newOffers: '새 제안 {{count}}',
  },
});
