// SEAM
import type { RequestRecord } from '../requests/requests.repository';
import type { Work } from '../work';

export async function announceMatches(_work: Work, _request: RequestRecord): Promise<void> {}
