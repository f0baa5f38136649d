import type { moderationRefusals } from '@naranhi/domain/moderation/refusals';

export const moderation: Record<keyof typeof moderationRefusals, string> = {};
