import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { StandingSummary } from '../../components/verification/Standing';
import { useStanding } from '../../hooks/useVerification';
import { useWords } from '../../i18n/words';

/** Tells a professional, on Home, what stands between them and sending offers. */
export function VerificationPrompt(): ReactElement | null {
  const { t } = useWords();
  const navigation = useNavigation();
  const { data } = useStanding();
  if (!data || data.standing === 'approved') return null;

  return (
    <Card>
      <StandingSummary standing={data.standing} reason={data.latest?.reason} />
      <Button
        size="small"
        look={data.standing === 'pending' ? 'secondary' : 'primary'}
        label={t(`verification.standings.${data.standing}.action`)}
        onPress={() => navigation.navigate('Verification')}
      />
    </Card>
  );
}
