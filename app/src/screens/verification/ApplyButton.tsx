import { refusalToApply } from '@naranhi/domain/verification/verification';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { useStanding } from '../../hooks/useVerification';
import { useWords } from '../../i18n/words';

/** The way on for a professional whose verification waits for them, not for a moderator. */
export function ApplyButton(): ReactElement | null {
  const { t } = useWords();
  const navigation = useNavigation();
  const standing = useStanding().data?.standing;
  if (!standing || refusalToApply(standing)) return null;

  return (
    <Button
      look="secondary"
      label={t(
        standing === 'licence_missing'
          ? 'verification.standings.licence_missing.action'
          : 'offers.applyAgain',
      )}
      onPress={() => navigation.navigate('Verification')}
    />
  );
}
