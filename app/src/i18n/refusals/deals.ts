import type { dealRefusals } from '@naranhi/domain/deals/refusals';

export const deals: Record<keyof typeof dealRefusals, string> = {
  deal_completed: '이미 완료된 거래예요.',
  deal_cancelled: '취소된 거래예요.',
  deal_in_brokerage: '중개가 끝나면 거래도 함께 완료돼요.',
  deal_under_contract: '계약을 마친 거래는 중개 담당자만 끝낼 수 있어요.',
  deal_stands: '거래로 이어진 요청은 그 거래가 취소된 뒤에만 다시 올릴 수 있어요.',
};
