import type { uploadRefusals } from '@naranhi/domain/uploads/refusals';

export const uploads: Record<keyof typeof uploadRefusals, string> = {};
