import type { Newcomer, SignUpInput } from '@naranhi/domain/accounts/account';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchProvenContact } from '../services/account.service';
import { createAccount, enterWithNewAccount } from '../services/session.service';

export function useProvenContact(): UseQueryResult<Pick<Newcomer, 'phone' | 'email'>> {
  return useQuery({ queryKey: ['provenContact'], queryFn: fetchProvenContact });
}

export function useSignUp(): (input: SignUpInput) => Promise<void> {
  return async (input) => {
    await createAccount(input);
    await enterWithNewAccount();
  };
}
