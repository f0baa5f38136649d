import type { communityRefusals } from '@naranhi/domain/community/refusals';

export const community: Record<keyof typeof communityRefusals, string> = {};
