// SEAM
import type { Work } from '../work';

export async function leaveMembership(_work: Work, _userId: string): Promise<void> {}
