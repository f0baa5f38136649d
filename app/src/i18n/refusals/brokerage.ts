import type { brokerageRefusals } from '@naranhi/domain/brokerage/refusals';

export const brokerage: Record<keyof typeof brokerageRefusals, string> = {
  not_an_apartment_deal: '아파트 거래만 중개를 맡길 수 있어요.',
  not_yours_to_do: '이 중개 건에서는 할 수 없는 일이에요.',
  not_assignee: '다른 담당자가 맡고 있어요. 인계받은 뒤에 처리할 수 있어요.',
  contract_signed: '계약 후에는 담당자만 취소할 수 있어요. 담당자에게 문의해 주세요.',
  already_handed_over: '이미 나란히 중개에 맡긴 거래예요.',
  quote_changed: '중개보수가 바뀌었어요. 새 견적을 확인해 주세요.',
  case_moved: '이미 다른 단계로 넘어간 중개 건이에요.',
  case_done: '이미 완료된 중개 건이에요.',
  case_cancelled: '취소된 중개 건이에요.',
  case_at_first_stage: '첫 단계라서 되돌릴 수 없어요.',
  case_unclaimed: '먼저 담당을 맡아 주세요.',
  case_claimed: '다른 담당자가 먼저 맡았어요.',
  case_already_yours: '이미 내가 맡은 중개 건이에요.',
  visit_not_scheduled: '더 이상 예정된 방문이 아니에요.',
  visit_still_ahead: '아직 방문일이 되지 않았어요.',
  too_many_visits: '방문은 한 번에 {{max}}건까지 잡을 수 있어요.',
  not_one_stage: '한 번에 한 단계씩만 옮길 수 있어요.',
  date_in_future: '오늘이나 그 이전 날짜를 골라 주세요.',
  date_before_previous_stage: '이전 단계 날짜({{earliest}})보다 앞설 수 없어요.',
  time_in_past: '아직 지나지 않은 시간을 골라 주세요.',
};
