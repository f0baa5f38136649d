import { contactProof, formatPhone } from '@naranhi/domain/accounts/contact';
import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Form, FormSection } from '../../components/form/Form';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Card } from '../../components/ui/Card';
import { FactRow } from '../../components/ui/Facts';
import { PushedHeader } from '../../components/ui/Headers';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { useChangeContact } from '../../hooks/useProfile';
import { useWords } from '../../i18n/words';
import type { ScreenProps } from '../../navigation/routes';
import { showToast } from '../../utils/toast';
import { ProveContact } from '../auth/ProveContact';

export function ChangeContactScreen({ route }: ScreenProps<'ChangeContact'>): ReactElement {
  const { kind } = route.params;
  const { t } = useWords();
  const leave = useLeaveScreen();
  const current = useAccount().data?.[kind];
  const changeContact = useChangeContact();
  const form = useEntryForm({
    initial: { contact: '', code: '' },
    draftKey: `changeContact.${kind}`,
    schema: contactProof,
    toInput: ({ contact, code }) => ({ [kind]: contact, code }),
    fieldOf: { [kind]: 'contact' },
    async send(proof) {
      await changeContact(proof);
      showToast(t('profile.saved'));
      leave(StackActions.pop());
    },
  });

  return (
    <Screen header={<PushedHeader title={t(`signIn.${kind}`)} />}>
      <Form form={form} footer={<SubmitButton form={form} label={t('profile.save')} />}>
        {current ? (
          <Card look="flat">
            <FactRow label={t('profile.current')} value={formatPhone(current)} />
          </Card>
        ) : null}
        <FormSection title={t(`profile.contacts.${kind}.title`)}>
          <ProveContact form={form} kind={kind} contactName="contact" codeName="code" />
        </FormSection>
        <Notice>{t(`profile.contacts.${kind}.effect`)}</Notice>
      </Form>
    </Screen>
  );
}
