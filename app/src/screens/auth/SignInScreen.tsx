import { contactInput } from '@naranhi/domain/accounts/contact';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ContactField, type ContactKind } from '../../components/form/ContactField';
import { Form } from '../../components/form/Form';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { BrandHeader } from '../../components/ui/Headers';
import { Icon } from '../../components/ui/Icon';
import { Screen } from '../../components/ui/Screen';
import { Segments } from '../../components/ui/Segments';
import { Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useSendCode } from '../../hooks/useSession';
import { useWords } from '../../i18n/words';
import type { ScreenProps } from '../../navigation/routes';
import { chooseLanguage } from '../../stores/phone.store';

const KINDS = ['phone', 'email'] as const;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t, language } = useWords();
  const sendCode = useSendCode();
  const [kind, setKind] = useState<ContactKind>('phone');
  const form = useEntryForm({
    initial: { phone: '', email: '' },
    schema: contactInput,
    toInput: (values) => ({ [kind]: values[kind] }),
    async send(contact) {
      const { resendAfterSeconds } = await sendCode(contact);
      navigation.navigate('Code', { contact, resendAfterSeconds });
    },
  });

  const header = (
    <BrandHeader>
      <Button
        look="secondary"
        size="small"
        icon="translate"
        label={t('signIn.otherLanguage')}
        onPress={() => chooseLanguage(language === 'ko' ? 'en' : 'ko')}
      />
    </BrandHeader>
  );

  return (
    <Screen header={header}>
      <Form form={form} footer={<SubmitButton form={form} label={t('signIn.sendCode')} />}>
        <Stack gap={24} style={styles.content}>
          <Stack gap={8}>
            <Text role="heading" step="display">
              {t('signIn.headline')}
            </Text>
            <Text step="input" color="secondary">
              {t('signIn.intro')}
            </Text>
          </Stack>
          <Segments
            choices={KINDS.map((value) => ({ value, label: t(`signIn.by.${value}`) }))}
            value={kind}
            onChange={setKind}
          />
          <ContactField
            key={kind}
            form={form}
            name={kind}
            kind={kind}
            onSubmitEditing={() => void form.submit()}
          />
          <Card look="hero">
            <Icon name="shield-lock-outline" size={28} color="accent" />
            <Text step="subhead" color="onPrimary">
              {t('signIn.promise')}
              {'\n'}
              <Text step="subhead" color="accent">
                {t('signIn.promiseEnd')}
              </Text>
            </Text>
          </Card>
        </Stack>
      </Form>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: 4 },
});
