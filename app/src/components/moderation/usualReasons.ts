import { isWriting, type Target } from '@naranhi/domain/moderation/report';

import type { Words } from '../../i18n/words';

const COMMUNITY_REASONS = ['spam', 'abuse', 'untrue', 'privacy', 'fraud'] as const;
const MARKET_REASONS = ['bait', 'contact', 'spam', 'abuse', 'fraud'] as const;

export function usualReasonsAgainst(target: Target, { t }: Words): string[] {
  const reasons = isWriting(target) ? COMMUNITY_REASONS : MARKET_REASONS;
  return reasons.map((reason) => t(`moderation.reasons.${reason}`));
}
