import type { commonRefusals } from '@naranhi/domain/common/refusals';

export const common: Record<keyof typeof commonRefusals, string> = {
  malformed_call: '요청을 읽을 수 없어요.',
  signed_out: '계속하려면 로그인해 주세요.',
  not_found: '더 이상 볼 수 없는 내용이에요.',
  too_large: '너무 커서 보낼 수 없어요.',
  too_many_calls: '시도가 너무 많아요. {{seconds}}초 뒤에 다시 해 주세요.',
  server_fault: '서버에 문제가 생겼어요. 다시 시도해 주세요.',
  wrong_role: '이 계정 유형으로는 할 수 없어요.',
  already_sent: '수정하기 전 내용이 이미 등록됐어요. 확인한 뒤에 다시 보내 주세요.',
  invalid_input: '표시된 항목을 확인해 주세요.',
  required: '필수 항목이에요.',
  invalid_value: '올바른 값이 아니에요.',
  not_applicable: '여기에는 해당하지 않는 항목이에요.',
  not_a_number: '숫자를 입력해 주세요.',
  not_whole: '정수로 입력해 주세요.',
  too_low: '{{min}} 이상으로 입력해 주세요.',
  too_high: '{{max}} 이하로 입력해 주세요.',
  too_short: '{{min}}자 이상 입력해 주세요.',
  too_long: '{{max}}자까지 입력할 수 있어요.',
  too_many: '{{max}}개까지 고를 수 있어요.',
  date_in_past: '오늘이나 그 이후 날짜를 골라 주세요.',
  unreadable_text: '저장할 수 없는 문자가 있어요.',
  unreadable_amount: '1,250,000 또는 12억 5천처럼 입력해 주세요.',
  ambiguous_amount: '마지막 숫자의 단위가 모호해요. 12억 5천만처럼 단위를 붙여 주세요.',
  contact_in_text:
    '전화번호, 이메일, 링크, 메신저 아이디는 적을 수 없어요. 연락처는 제안이 선택되면 공개돼요.',
};
