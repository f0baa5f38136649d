import type { membershipRefusals } from '@naranhi/domain/membership/refusals';

export const membership: Record<keyof typeof membershipRefusals, string> = {
  request_limit: '요청을 하나 마감하거나 멤버십을 업그레이드하세요.',
  auto_repost_needs_plus: '자동 재등록은 플러스 회원만 쓸 수 있어요.',
};
