import type { requestRefusals } from '@naranhi/domain/requests/refusals';

export const requests: Record<keyof typeof requestRefusals, string> = {
  not_request_owner: '요청을 올린 사람만 할 수 있어요.',
  request_selected: '이미 제안이 선택된 요청이에요.',
  request_closed: '마감된 요청이에요.',
  request_expired: '기간이 끝난 요청이에요.',
  request_has_offers: '제안을 받은 요청은 수정할 수 없고 마감만 할 수 있어요.',
  request_still_open: '아직 모집 중인 요청은 다시 올릴 수 없어요.',
  category_fixed: '요청의 종류는 바꿀 수 없어요.',
  outside_seoul: '서울 안의 위치를 골라 주세요.',
  incomplete_circle: '위도, 경도, 반경을 함께 입력해 주세요.',
  price_order: '최소 금액이 최대 금액보다 클 수 없어요.',
  one_asking_price: '희망 가격은 하나만 정할 수 있어요.',
  deposit_outside_range: '최소 보증금과 최대 보증금 사이로 입력해 주세요.',
  carrier_does_not_fit: '기기변경은 같은 통신사, 번호이동은 다른 통신사여야 해요.',
};
