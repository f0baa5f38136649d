import { seoulDay } from '@naranhi/domain/common/time';
import { MAX_MESSAGE_LENGTH, MOVING_SERVICES } from '@naranhi/domain/offers/offer';
import { fieldsFor } from '@naranhi/domain/offers/terms';
import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { ManyChipsField } from '../form/ChoiceFields';
import { FormSection } from '../form/Form';
import { TextField } from '../form/TextField';
import { ConsultationSection } from './ConsultationSection';
import type { OfferPartProps } from './offerValues';
import { PhoneSections } from './PhoneSections';
import { PriceSection } from './PriceSection';
import { ProposedFlatSection } from './ProposedFlatSection';

/** The parts of the form that this sender fills in for this request. */
export function OfferSections({ form, context }: OfferPartProps): ReactElement {
  const { role, request } = context;
  const { t } = useWords();
  const asked = fieldsFor(role, request);
  const today = seoulDay(context.now);

  return (
    <>
      <PriceSection form={form} context={context} />
      {request.category === 'phone' && <PhoneSections form={form} phone={request.phoneFields} />}
      {asked.proposedFlat && <ProposedFlatSection form={form} today={today} />}
      {asked.consultNotes && <ConsultationSection form={form} today={today} />}
      {asked.includes && (
        <FormSection title={t('offers.services')}>
          <ManyChipsField
            form={form}
            name="includes"
            label={t('offers.includes')}
            choices={MOVING_SERVICES.map((value) => ({
              value,
              label: t(`market.movingServices.${value}`),
            }))}
          />
        </FormSection>
      )}
      <FormSection title={t('offers.anythingElse')}>
        <TextField
          isOptional
          multiline
          form={form}
          name="message"
          label={t('offers.message')}
          help={t('offers.messageHelp')}
          countsTo={MAX_MESSAGE_LENGTH}
        />
      </FormSection>
    </>
  );
}
