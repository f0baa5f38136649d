import type { ContactInput } from '@naranhi/domain/accounts/contact';
import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { useCountdown } from '../../hooks/useCountdown';
import { useSendCode } from '../../hooks/useSession';
import { useWords } from '../../i18n/words';
import { showToast } from '../../utils/toast';

interface Props {
  contact: ContactInput;
  waitSeconds: number;
}

export function ResendCodeButton({ contact, waitSeconds }: Props): ReactElement {
  const { t } = useWords();
  const sendCode = useSendCode();
  const { secondsLeft, start } = useCountdown(waitSeconds);

  async function resend(): Promise<void> {
    const { resendAfterSeconds } = await sendCode(contact);
    start(resendAfterSeconds);
    showToast(t('signIn.resent'));
  }

  return (
    <Button
      needsNetwork
      look="plain"
      size="small"
      label={secondsLeft > 0 ? t('signIn.resendIn', { seconds: secondsLeft }) : t('signIn.resend')}
      disabled={secondsLeft > 0}
      onPress={resend}
    />
  );
}
