import type { membershipRefusals } from '@naranhi/domain/membership/refusals';

export const membership: Record<keyof typeof membershipRefusals, string> = {
  request_limit: '요청을 마감하거나 멤버십을 업그레이드하세요.',
  auto_repost_needs_plus: '자동으로 다시 올리기는 플러스 회원만 쓸 수 있어요.',

  plus_request_pending: '이미 플러스를 신청했어요. 담당자가 확인하고 있어요.',
  plus_request_granted: '이미 승인된 플러스 신청이에요.',
  plus_request_declined: '이미 반려된 플러스 신청이에요.',
  plus_request_withdrawn: '취소된 플러스 신청이에요.',
  not_on_plus: '플러스를 이용 중인 계정이 아니에요.',
};
