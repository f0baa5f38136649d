import type { verificationRefusals } from '@naranhi/domain/verification/refusals';

export const verification: Record<keyof typeof verificationRefusals, string> = {};
