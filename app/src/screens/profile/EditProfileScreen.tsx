import type { Account } from '@naranhi/domain/accounts/account';
import { namesInput } from '@naranhi/domain/profile/profile';
import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DraftBar } from '../../components/form/DraftBar';
import { Form, FormSection } from '../../components/form/Form';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { PushedHeader } from '../../components/ui/Headers';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { useRename } from '../../hooks/useProfile';
import { useWords } from '../../i18n/words';
import { showToast } from '../../utils/toast';

export function EditProfileScreen(): ReactElement {
  const { t } = useWords();
  const query = useAccount();
  return (
    <Screen header={<PushedHeader title={t('profile.names')} />}>
      <Loaded query={query}>{(account) => <NamesForm account={account} />}</Loaded>
    </Screen>
  );
}

function NamesForm({ account }: { account: Account }): ReactElement {
  const { t } = useWords();
  const leave = useLeaveScreen();
  const rename = useRename();
  const form = useEntryForm({
    initial: { displayName: account.displayName, nickname: account.nickname },
    draftKey: 'names',
    schema: namesInput,
    async send(names) {
      await rename(names);
      showToast(t('profile.saved'));
      leave(StackActions.pop());
    },
  });

  return (
    <Form form={form} footer={<SubmitButton form={form} label={t('profile.save')} />}>
      {form.isRestored && <DraftBar onDiscard={form.discardDraft} />}
      <FormSection title={t('profile.inDeals')}>
        <TextField
          form={form}
          name="displayName"
          label={t('signUp.name')}
          help={t('profile.nameHelp')}
          autoComplete="name"
          autoCapitalize="words"
        />
      </FormSection>
      <FormSection title={t('profile.inCommunity')}>
        <TextField
          form={form}
          name="nickname"
          label={t('profile.nickname')}
          help={t('profile.nicknameHelp')}
        />
      </FormSection>
    </Form>
  );
}
