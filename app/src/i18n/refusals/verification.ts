import type { verificationRefusals } from '@naranhi/domain/verification/refusals';

export const verification: Record<keyof typeof verificationRefusals, string> = {
  already_applied: '이미 심사 중인 신청이 있어요.',
  already_verified: '이미 인증을 마쳤어요.',
  application_decided: '이미 심사가 끝난 신청이에요.',
  nothing_to_revoke: '승인된 자격 인증이 없는 계정이에요.',
};
