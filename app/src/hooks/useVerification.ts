import {
  type Application,
  type Standing,
  standingOf,
  type Verification,
} from '@naranhi/domain/verification/verification';
import { useQuery } from '@tanstack/react-query';

import { MINE } from '../api/cache';
import {
  applyForVerification,
  approveApplication,
  fetchApplications,
  fetchMyApplication,
  rejectApplication,
} from '../services/verification.service';
import { both, type Loading } from '../utils/loading';
import { useAccount } from './useAccount';
import { useChange } from './useChange';
import { type Pages, usePages } from './usePages';

export const APPLICATION_DRAFT = 'verification';

/** For professionals only. */
export function useStanding(): Loading<{ standing: Standing; latest: Verification | null }> {
  const application = useQuery({ queryKey: [MINE, 'verification'], queryFn: fetchMyApplication });
  const loading = both(useAccount(), application);
  if (!loading.data) return { ...loading, data: undefined };
  const [account, latest] = loading.data;
  return { ...loading, data: { standing: standingOf(account, latest), latest } };
}

export function useApply(): typeof applyForVerification {
  return useChange(applyForVerification);
}

export function useApplications(): Pages<Application> {
  return usePages([MINE, 'verificationQueue'], fetchApplications);
}

export function useApproveApplication(): typeof approveApplication {
  return useChange(approveApplication);
}

export function useRejectApplication(): typeof rejectApplication {
  return useChange(rejectApplication);
}
