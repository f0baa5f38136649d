import type { offerRefusals } from '@naranhi/domain/offers/refusals';

export const offers: Record<keyof typeof offerRefusals, string> = {
  verification_pending: '자격 인증 대기 중이에요.',
  verification_rejected: '인증 신청이 반려됐어요. 다시 신청하면 제안을 보낼 수 있어요.',
  category_not_yours: '이 계정 유형으로는 제안할 수 없는 요청이에요.',
  no_direct_offers: '공인중개사의 제안만 받는 요청이에요.',
  own_request: '내 요청에는 제안할 수 없어요.',
  not_offer_sender: '제안을 보낸 사람만 철회할 수 있어요.',
  request_full: '이 요청은 제안을 더 받을 수 없어요.',
  replaced_too_often: '한 요청에는 제안을 {{max}}번까지 보낼 수 있어요.',
  offer_exists: '이미 보낸 제안이 있어요. 철회한 뒤에 새로 보낼 수 있어요.',
  offer_withdrawn: '철회된 제안이에요.',
  request_changed: '작성하는 동안 요청이 수정됐어요. 바뀐 조건을 확인해 주세요.',
  over_commission_cap: '중개보수는 {{cap}}%까지 입력할 수 있어요.',
  listed_twice: '같은 내용이 두 번 들어 있어요.',
  too_many_decimals: '소수 둘째 자리까지 입력할 수 있어요.',
};
