import { type ReactElement, useState } from 'react';

import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { BrandHeader } from '../../components/ui/Headers';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { useSignOut } from '../../hooks/useSession';
import { useProvenContact } from '../../hooks/useSignUp';
import { useWords } from '../../i18n/words';
import { SignUpForm } from './SignUpForm';

export function SignUpScreen(): ReactElement {
  const { t } = useWords();
  const signOut = useSignOut();
  const provenContact = useProvenContact();
  const [isLeaving, setIsLeaving] = useState(false);

  const header = (
    <BrandHeader>
      <Button
        look="secondary"
        size="small"
        label={t('common.cancel')}
        onPress={() => setIsLeaving(true)}
      />
    </BrandHeader>
  );

  return (
    <Screen header={header}>
      <Loaded query={provenContact}>{(proven) => <SignUpForm proven={proven} />}</Loaded>
      {isLeaving && (
        <ConfirmDialog
          worksOffline
          icon="account-arrow-left-outline"
          title={t('signUp.leaveTitle')}
          detail={t('signUp.leaveDetail')}
          confirmLabel={t('signUp.leave')}
          dismissLabel={t('signUp.stay')}
          onConfirm={signOut}
          onClose={() => setIsLeaving(false)}
        />
      )}
    </Screen>
  );
}
