import type { Stage } from '@naranhi/domain/brokerage/stages';

import type { Tone } from '../../theme/colors';
import type { IconName } from '../ui/Icon';

export const STAGE_LOOKS: Record<Stage | 'move_in', { icon: IconName; tone: Tone }> = {
  visit: { icon: 'home-search-outline', tone: 'waiting' },
  contract: { icon: 'file-sign', tone: 'waiting' },
  registration: { icon: 'stamper', tone: 'waiting' },
  move_in: { icon: 'key-outline', tone: 'waiting' },
  done: { icon: 'flag-checkered', tone: 'success' },
  cancelled: { icon: 'cancel', tone: 'ended' },
};
