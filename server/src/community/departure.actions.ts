// SEAM
import type { Work } from '../work';

export async function leaveCommunity(_work: Work, _userId: string): Promise<void> {}
