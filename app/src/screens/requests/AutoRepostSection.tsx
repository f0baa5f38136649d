import { allowances } from '@naranhi/domain/membership/tiers';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { SwitchField } from '../../components/form/ChoiceFields';
import { FormSection } from '../../components/form/Form';
import { useAccount, useSettings } from '../../hooks/useAccount';
import type { RequestForm } from '../../hooks/useRequestForm';
import { useWords } from '../../i18n/words';

export function AutoRepostSection({ form }: { form: RequestForm }): ReactElement | null {
  const { t } = useWords();
  const account = useAccount().data;
  const settings = useSettings().data;
  const isOn = useWatch({ control: form.control, name: 'autoRepost' });
  const isAllowed = account && settings && allowances(settings)[account.membership].autoRepost;

  // Someone whose Plus has ended must still be able to switch it off.
  if (!isAllowed && !isOn) return null;
  return (
    <FormSection title={t('market.tiers.plus')}>
      <SwitchField
        form={form}
        name="autoRepost"
        label={t('requests.autoRepost')}
        help={t('requests.autoRepostHelp')}
      />
    </FormSection>
  );
}
