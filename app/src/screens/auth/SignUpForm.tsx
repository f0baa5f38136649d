import { type Newcomer, PROVIDER_CATEGORIES, signUpInput } from '@naranhi/domain/accounts/account';
import { formatPhone } from '@naranhi/domain/accounts/contact';
import { isProfessional, type MarketRole } from '@naranhi/domain/accounts/roles';
import { type Business, business } from '@naranhi/domain/verification/verification';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ChipsField } from '../../components/form/ChoiceFields';
import { Field } from '../../components/form/Field';
import { Form, FormSection } from '../../components/form/Form';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { type Consent, Consents, coversAll } from '../../components/signUp/Consents';
import { RoleCards } from '../../components/signUp/RoleCards';
import { Notice } from '../../components/ui/Notice';
import { Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { BusinessFields } from '../../components/verification/BusinessFields';
import { LicencePhoto } from '../../components/verification/LicencePhoto';
import type { LocalPhoto } from '../../device/photoPicker';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useSignUp } from '../../hooks/useSignUp';
import { useWords } from '../../i18n/words';
import { orAbsent } from '../../utils/typed';
import { ProveContact } from './ProveContact';

interface Values extends Business {
  displayName: string;
  phone: string;
  phoneCode: string;
  role: MarketRole;
  providerCategory: string | null;
  consents: Consent[];
}

const BLANK: Values = {
  displayName: '',
  phone: '',
  phoneCode: '',
  role: 'consumer',
  providerCategory: null,
  businessName: '',
  registrationNumber: '',
  consents: [],
};

const schema = signUpInput.safeExtend({ business: business.optional() });

export function SignUpForm({ proven }: { proven: Omit<Newcomer, 'role'> }): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const signUp = useSignUp();
  const [photo, setPhoto] = useState<LocalPhoto | null>(null);
  const needsPhone = proven.phone === null;

  const form = useEntryForm({
    initial: BLANK,
    draftKey: 'signUp',
    schema,
    toInput: ({ phone, phoneCode, businessName, registrationNumber, ...values }) => ({
      displayName: values.displayName,
      role: values.role,
      providerCategory: orAbsent(values.providerCategory),
      acceptedTerms: coversAll(values.consents),
      ...(needsPhone && { phone, phoneCode }),
      business:
        photo && isProfessional(values.role) ? { businessName, registrationNumber } : undefined,
    }),
    fieldOf: {
      acceptedTerms: 'consents',
      'business.businessName': 'businessName',
      'business.registrationNumber': 'registrationNumber',
    },
    send: ({ business, ...input }) =>
      signUp(input, business && photo ? { business, photo } : undefined),
  });
  const { field: role } = useController({ control: form.control, name: 'role' });
  const { field: consents } = useController({ control: form.control, name: 'consents' });

  return (
    <Form form={form} footer={<SubmitButton form={form} label={t('signUp.submit')} />}>
      <Stack gap={4} style={styles.heading}>
        <Text role="heading" step="pageTitle">
          {t('signUp.title')}
        </Text>
        <Text step="input" color="secondary">
          {t('signUp.signingUpAs', { contact: proven.email ?? formatPhone(proven.phone ?? '') })}
        </Text>
      </Stack>

      <FormSection title={t('signUp.aboutYou')}>
        <TextField
          form={form}
          name="displayName"
          label={t('signUp.name')}
          help={t('signUp.nameHelp')}
          autoComplete="name"
          autoCapitalize="words"
        />
        {needsPhone && (
          <ProveContact
            form={form}
            kind="phone"
            contactName="phone"
            codeName="phoneCode"
            help={t('signUp.phoneHelp')}
          />
        )}
      </FormSection>

      <FormSection title={t('signUp.role')}>
        <RoleCards label={t('signUp.role')} value={role.value} onChange={role.onChange} />
        {role.value === 'provider' && (
          <ChipsField
            form={form}
            name="providerCategory"
            label={t('signUp.service')}
            choices={PROVIDER_CATEGORIES.map((value) => ({
              value,
              label: t(`market.categories.${value}`),
            }))}
          />
        )}
        <Text step="caption">{t('signUp.roleIsFixed')}</Text>
      </FormSection>

      {isProfessional(role.value) && (
        <FormSection title={t('verification.licence')}>
          <LicencePhoto photo={photo} onChange={setPhoto} />
          {photo && <BusinessFields form={form} />}
          <Notice icon="clock-outline">{t('signUp.startsPending')}</Notice>
        </FormSection>
      )}

      <FormSection title={t('signUp.agreements')}>
        <Field form={form} name="consents">
          <Consents
            given={consents.value}
            onChange={consents.onChange}
            onRead={(page) => navigation.navigate('Legal', { page })}
          />
        </Field>
      </FormSection>
    </Form>
  );
}

const styles = StyleSheet.create({
  heading: { padding: 4 },
});
