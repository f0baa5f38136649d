import type { dealRefusals } from '@naranhi/domain/deals/refusals';

export const deals: Record<keyof typeof dealRefusals, string> = {
  deal_completed: '이미 완료된 거래예요.',
  deal_cancelled: '취소된 거래예요.',
};
