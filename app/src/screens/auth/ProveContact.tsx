import { type ContactInput, contactInput } from '@naranhi/domain/accounts/contact';
import { type ReactElement, useState } from 'react';
import { type FieldPath, type FieldValues, useController, useWatch } from 'react-hook-form';

import { CodeField } from '../../components/form/CodeField';
import { ContactField, type ContactKind } from '../../components/form/ContactField';
import { Field } from '../../components/form/Field';
import { Button } from '../../components/ui/Button';
import type { EntryForm } from '../../hooks/useEntryForm';
import { useSendCode } from '../../hooks/useSession';
import { useWords } from '../../i18n/words';
import { ResendCodeButton } from './ResendCodeButton';

interface Props<Values extends FieldValues> {
  form: EntryForm<Values>;
  kind: ContactKind;
  contactName: FieldPath<Values>;
  codeName: FieldPath<Values>;
  help?: string;
}

/** A number or an address inside a larger form, with the code that proves it. */
export function ProveContact<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { form, kind, contactName, codeName } = props;
  const { t } = useWords();
  const sendCode = useSendCode();
  const [sent, setSent] = useState<{ to: ContactInput; resendAfterSeconds: number }>();
  const { field: code } = useController({ control: form.control, name: codeName });
  const typed = useWatch({ control: form.control, name: contactName });
  const { data: contact } = contactInput.safeParse({ [kind]: typed });

  async function askForCode(): Promise<void> {
    await form.trigger(contactName);
    if (!contact) return;
    const { resendAfterSeconds } = await sendCode(contact);
    code.onChange('');
    setSent({ to: contact, resendAfterSeconds });
  }

  return (
    <>
      <ContactField form={form} name={contactName} kind={kind} help={props.help} />
      {sent && sent.to[kind] === contact?.[kind] ? (
        <>
          <CodeField form={form} name={codeName} />
          <ResendCodeButton contact={sent.to} waitSeconds={sent.resendAfterSeconds} />
        </>
      ) : (
        <Field form={form} name={codeName} errorWording={t('signUp.codeNeeded')}>
          <Button
            needsNetwork
            look="outlined"
            size="pill"
            label={t('signIn.sendCode')}
            onPress={askForCode}
          />
        </Field>
      )}
    </>
  );
}
