import { authApi } from '@naranhi/domain/accounts/api';
import { contactIn, formatPhone, oneTimeCode } from '@naranhi/domain/accounts/contact';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';

import { CodeField } from '../../components/form/CodeField';
import { Form } from '../../components/form/Form';
import { SubmitButton } from '../../components/form/SubmitButton';
import { EmptyState } from '../../components/ui/EmptyState';
import { PushedHeader } from '../../components/ui/Headers';
import { Screen } from '../../components/ui/Screen';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useSignIn } from '../../hooks/useSession';
import { useWords } from '../../i18n/words';
import type { ScreenProps } from '../../navigation/routes';
import { ResendCodeButton } from './ResendCodeButton';

export function CodeScreen({ route }: ScreenProps<'Code'>): ReactElement {
  const { contact, resendAfterSeconds } = route.params;
  const { t } = useWords();
  const form = useEntryForm({
    initial: { code: '' },
    schema: authApi.verify.body,
    toInput: ({ code }) => ({ ...contact, code }),
    send: useSignIn(),
  });

  // The sixth digit sends the code. The button is for trying again.
  const wholeCode = oneTimeCode.safeParse(useWatch({ control: form.control, name: 'code' })).data;
  const submit = useEffectEvent(() => void form.submit());
  useEffect(() => {
    if (wholeCode) submit();
  }, [wholeCode]);

  return (
    <Screen header={<PushedHeader title={t('signIn.codeHeadline')} />}>
      <Form form={form} footer={<SubmitButton form={form} label={t('signIn.continue')} />}>
        <EmptyState
          icon={contact.email ? 'email-lock-outline' : 'message-lock-outline'}
          title={formatPhone(contactIn(contact))}
          detail={t('signIn.codeSent')}
        />
        <CodeField form={form} name="code" onSubmitEditing={() => void form.submit()} />
        <ResendCodeButton contact={contact} waitSeconds={resendAfterSeconds} />
      </Form>
    </Screen>
  );
}
