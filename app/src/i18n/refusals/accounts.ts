import type { accountRefusals } from '@naranhi/domain/accounts/refusals';

export const accounts: Record<keyof typeof accountRefusals, string> = {
  code_just_sent: '인증번호를 방금 보냈어요. {{seconds}}초 뒤에 다시 받을 수 있어요.',
  code_not_sent: '인증번호를 보내지 못했어요. 다시 시도해 주세요.',
  sign_up_unfinished: '먼저 가입을 마쳐 주세요.',
  account_suspended: '이용이 정지된 계정이에요.',
  already_signed_up: '이미 가입을 마쳤어요.',
  phone_taken: '다른 계정이 쓰는 번호예요. 그 번호로 로그인해 주세요.',
  email_taken: '다른 계정이 쓰는 이메일이에요. 그 이메일로 로그인해 주세요.',
  phone_or_email: '휴대폰 번호와 이메일 중 하나를 입력해 주세요.',
  not_a_mobile_number: '010-1234-5678처럼 휴대폰 번호를 입력해 주세요.',
  not_an_email: 'name@example.com처럼 이메일 주소를 입력해 주세요.',
  not_a_code: '여섯 자리 숫자를 입력해 주세요.',
  wrong_code: '인증번호가 맞지 않아요.',
  code_expired: '만료된 인증번호예요. 새로 받아 주세요.',
  consent_needed: '계속하려면 모두 동의해 주세요.',
};
