import { found, Refusal } from '@naranhi/domain/api/refusal';
import {
  business,
  type Standing,
  type Verification,
} from '@naranhi/domain/verification/verification';
import { type ReactElement, useState } from 'react';

import { Field } from '../../components/form/Field';
import { Form, FormSection } from '../../components/form/Form';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { BusinessFields } from '../../components/verification/BusinessFields';
import { LicencePhoto } from '../../components/verification/LicencePhoto';
import { StandingSummary } from '../../components/verification/Standing';
import type { LocalPhoto } from '../../device/photoPicker';
import { useEntryForm } from '../../hooks/useEntryForm';
import { APPLICATION_DRAFT, useApply } from '../../hooks/useVerification';
import { useWords } from '../../i18n/words';

interface Props {
  standing: Standing;
  latest: Verification | null;
}

export function ApplicationForm({ standing, latest }: Props): ReactElement {
  const { t } = useWords();
  const apply = useApply();
  // The phone clears its temporary files, so the photo stays out of the draft. The form's own
  // `photo` only carries its error.
  const [photo, setPhoto] = useState<LocalPhoto | null>(null);
  const form = useEntryForm({
    initial: {
      photo: null,
      businessName: latest?.businessName ?? '',
      registrationNumber: latest?.registrationNumber ?? '',
    },
    draftKey: APPLICATION_DRAFT,
    schema: business,
    check: () => (photo ? null : Refusal.ofField('photo', 'required')),
    send: (input) => apply(input, found(photo)),
  });

  function changePhoto(next: LocalPhoto | null): void {
    setPhoto(next);
    form.clearErrors('photo');
  }

  return (
    <Form form={form} footer={<SubmitButton form={form} label={t('verification.apply')} />}>
      <Card look="flat">
        <StandingSummary standing={standing} reason={latest?.reason} />
      </Card>
      <FormSection title={t('verification.licence')}>
        <Field form={form} name="photo" errorWording={t('verification.photoNeeded')}>
          <LicencePhoto photo={photo} onChange={changePhoto} />
        </Field>
        <BusinessFields form={form} />
        <Notice icon="lock-outline">{t('verification.whoSeesIt')}</Notice>
      </FormSection>
    </Form>
  );
}
