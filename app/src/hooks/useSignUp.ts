import type { Newcomer, SignUpInput } from '@naranhi/domain/accounts/account';
import type { Business } from '@naranhi/domain/verification/verification';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { isRefusal } from '../api/failures';
import type { LocalPhoto } from '../device/photoPicker';
import { useWords } from '../i18n/words';
import { fetchProvenContact } from '../services/account.service';
import { createAccount, enterWithNewAccount } from '../services/session.service';
import { showToast } from '../utils/toast';
import { useDraft } from './useDraft';
import { APPLICATION_DRAFT, useApply } from './useVerification';

export function useProvenContact(): UseQueryResult<Pick<Newcomer, 'phone' | 'email'>> {
  return useQuery({ queryKey: ['provenContact'], queryFn: fetchProvenContact });
}

interface Licence {
  business: Business;
  photo: LocalPhoto;
}

export function useSignUp(): (input: SignUpInput, licence?: Licence) => Promise<void> {
  const { t } = useWords();
  const apply = useApply();
  const applicationDraft = useDraft(APPLICATION_DRAFT);

  /** The account exists by now, so a failure here must not keep its owner on the sign-up form. */
  async function tryToApply({ business, photo }: Licence): Promise<void> {
    try {
      await apply(business, photo);
    } catch (failure) {
      // An earlier try got this far.
      if (isRefusal(failure, 'already_applied')) return;
      applicationDraft.save(business);
      showToast(t('signUp.licenceNotSent'), 'error');
    }
  }

  return async (input, licence) => {
    await createAccount(input);
    if (licence) await tryToApply(licence);
    await enterWithNewAccount();
  };
}
