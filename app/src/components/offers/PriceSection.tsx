import { isEstimate } from '@naranhi/domain/comparing/ranking';
import { fieldsFor } from '@naranhi/domain/offers/terms';
import { isApartment } from '@naranhi/domain/requests/request';
import type { ReactElement } from 'react';

import { useWords } from '../../i18n/words';
import { FormSection } from '../form/Form';
import { MoneyField } from '../form/MoneyField';
import { CommissionField } from './CommissionField';
import { ContractFields } from './ContractFields';
import type { OfferPartProps } from './offerValues';

export function PriceSection({ form, context }: OfferPartProps): ReactElement {
  const { role, request, settings } = context;
  const { t } = useWords();
  const asked = fieldsFor(role, request);
  const pricedThing = isApartment(request) ? request.aptFields.method : request.category;
  const priceKind = isEstimate(request, { offererRole: role }) ? 'estimate' : request.category;

  return (
    <FormSection title={t('offers.terms')}>
      <MoneyField
        isSmall={!isApartment(request)}
        form={form}
        name="priceKrw"
        label={t(`offers.prices.${pricedThing}`)}
        help={t(`offers.priceHelp.${priceKind}`)}
      />
      {asked.monthlyRentKrw && (
        <MoneyField isSmall form={form} name="monthlyRentKrw" label={t('offers.monthlyRent')} />
      )}
      {asked.commissionPct && isApartment(request) && (
        <CommissionField
          form={form}
          method={request.aptFields.method}
          capPct={settings.commissionCapPct}
        />
      )}
      {asked.contractMonths && <ContractFields form={form} />}
    </FormSection>
  );
}
