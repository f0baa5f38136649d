// SEAM
import type { Work } from '../work';

export async function leaveCasesOf(_work: Work, _userId: string): Promise<void> {}
