import { offerInput } from '@naranhi/domain/offers/offer';
import { refusalOfTerms } from '@naranhi/domain/offers/terms';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useWords } from '../../i18n/words';
import { OfferFigures } from '../compare/OfferFigures';
import { FormSection } from '../form/Form';
import { inputOf, type OfferPartProps, type OfferValues } from './offerValues';

/** The figures by which the owner will compare this offer, once what is typed could be sent. */
export function FiguresPreview({ form, context }: OfferPartProps): ReactElement | null {
  const { t } = useWords();
  const { role, request } = context;
  const values = useWatch({ control: form.control }) as OfferValues;
  const { data: terms } = offerInput.safeParse(inputOf(values, context));
  if (!terms || refusalOfTerms(terms, context)) return null;

  return (
    <FormSection title={t('offers.preview')}>
      <OfferFigures request={request} offererRole={role} terms={terms} />
    </FormSection>
  );
}
