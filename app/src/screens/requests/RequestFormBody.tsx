import type { Refusal } from '@naranhi/domain/api/refusal';
import { type RequestTerms, requestTerms } from '@naranhi/domain/requests/request';
import { amountLackingUnit } from '@naranhi/domain/requests/slips';
import { type ReactElement, type ReactNode, useState } from 'react';

import { DraftBar } from '../../components/form/DraftBar';
import { Form } from '../../components/form/Form';
import { SubmitButton } from '../../components/form/SubmitButton';
import { CategorySections } from '../../components/requests/form/CategorySections';
import { PreviewSheet } from '../../components/requests/form/PreviewSheet';
import { Button } from '../../components/ui/Button';
import type { RequestForm } from '../../hooks/useRequestForm';
import { useWords } from '../../i18n/words';
import { type RequestValues, termsFrom } from '../../utils/requestValues';
import { AutoRepostSection } from './AutoRepostSection';

interface Props {
  form: RequestForm;
  /** Stands above the fields. */
  intro: ReactNode;
  sendLabel: string;
  blockedBy?: Refusal | null;
  /** A button for what can be done while sending is blocked. */
  alternative?: ReactNode;
}

/** What posting, editing and reposting share. */
export function RequestFormBody(props: Props): ReactElement {
  const { form, sendLabel, blockedBy } = props;
  const { t } = useWords();
  const [previewed, setPreviewed] = useState<RequestTerms | null>(null);

  const termsOf = (values: RequestValues): RequestTerms =>
    requestTerms.parse(termsFrom(form.category, values));

  function sendPreviewed(): void {
    setPreviewed(null);
    void form.submit();
  }

  return (
    <Form
      form={form}
      footer={
        <>
          <SubmitButton
            form={form}
            label={sendLabel}
            blockedBy={blockedBy}
            slipIn={(values) => amountLackingUnit(termsOf(values))}
          />
          {blockedBy && props.alternative}
        </>
      }
    >
      {props.intro}
      {form.isRestored && <DraftBar onDiscard={form.discardDraft} />}
      <CategorySections form={form} />
      <AutoRepostSection form={form} />
      <Button
        look="outlined"
        size="pill"
        icon="eye-outline"
        label={t('requests.preview')}
        disabled={Boolean(blockedBy)}
        onPress={() => form.whenValid((values) => setPreviewed(termsOf(values)))}
      />
      {previewed && (
        <PreviewSheet
          request={previewed}
          sendLabel={sendLabel}
          onSend={sendPreviewed}
          onClose={() => setPreviewed(null)}
        />
      )}
    </Form>
  );
}
