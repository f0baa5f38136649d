import { strings } from '../strings';

export const home = strings({
  en: {
    tileLines: { apt_sell: 'Let agents compete', apt_find: 'Name your terms' },
    openRequests: 'My open requests',
    allOpenRequests: 'See all open requests',
    deals: 'My deals',
    pastRequests: 'Past requests',
    myRequests: 'My requests',
    states: { open: 'Open', past: 'Past' },
    noRequests: 'No requests yet — post your first one.',
    howItWorks: 'Offers come to you. Your name and number stay hidden until you select one.',
    noneOpen: 'Nothing is open right now. Choose a category above to get offers.',
    noneIn: { open: 'No open requests', past: 'No past requests' },
    postRequest: 'Post a request',
    from: 'From {{amount}}',
    newOffers: '{{count}} new',
  },
  ko: {
    tileLines: { apt_sell: '중개사 조건 비교', apt_find: '원하는 조건 그대로' },
    openRequests: '모집 중인 요청',
    allOpenRequests: '모집 중인 요청 모두 보기',
    deals: '내 거래',
    pastRequests: '지난 요청',
    myRequests: '내 요청',
    states: { open: '모집 중', past: '지난 요청' },
    noRequests: '아직 요청이 없어요.\n첫 요청을 올려 보세요.',
    howItWorks:
      '조건을 올리면 제안이 찾아와요. 이름과 연락처는 제안을 선택하기 전까지 공개되지 않아요.',
    noneOpen: '지금은 모집 중인 요청이 없어요. 위에서 종류를 골라 제안을 받아 보세요.',
    noneIn: { open: '모집 중인 요청이 없어요', past: '지난 요청이 없어요' },
    postRequest: '요청 올리기',
    from: '최저 {{amount}}',
    newOffers: '새 제안 {{count}}',
  },
});
