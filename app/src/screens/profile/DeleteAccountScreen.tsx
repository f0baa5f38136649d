import { MARKET_ROLES, PROFESSIONAL_ROLES, type Role, ROLES } from '@naranhi/domain/accounts/roles';
import { type ReactElement, useState } from 'react';

import { ActionBar } from '../../components/ui/ActionBar';
import { Body } from '../../components/ui/Body';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { PushedHeader } from '../../components/ui/Headers';
import { IconDisc, type IconName } from '../../components/ui/Icon';
import { Screen } from '../../components/ui/Screen';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useDeleteAccount } from '../../hooks/useProfile';
import { useRole } from '../../hooks/useSession';
import type { Texts } from '../../i18n/texts';
import { useWords } from '../../i18n/words';
import type { Tone } from '../../theme/colors';
import { showToast } from '../../utils/toast';

interface Effect {
  name: keyof Texts['profile']['deletion']['effects'];
  icon: IconName;
  roles: readonly Role[];
}

const WHAT_GOES: Effect[] = [
  { name: 'details', icon: 'account-outline', roles: ROLES },
  { name: 'requests', icon: 'clipboard-text-outline', roles: ['consumer'] },
  { name: 'offers', icon: 'tag-outline', roles: MARKET_ROLES },
  { name: 'membership', icon: 'crown-outline', roles: ['consumer'] },
  { name: 'licence', icon: 'card-account-details-outline', roles: PROFESSIONAL_ROLES },
  { name: 'phone', icon: 'cellphone', roles: ROLES },
];

const WHAT_STAYS: Effect[] = [
  { name: 'deals', icon: 'handshake-outline', roles: MARKET_ROLES },
  { name: 'cases', icon: 'briefcase-outline', roles: ['consumer', 'staff'] },
  { name: 'posts', icon: 'post-outline', roles: ROLES },
];

export function DeleteAccountScreen(): ReactElement {
  const { t } = useWords();
  const deleteAccount = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirm(): Promise<void> {
    await deleteAccount();
    showToast(t('profile.deletion.done'));
  }

  return (
    <Screen header={<PushedHeader title={t('profile.deletion.title')} />}>
      <Body>
        <Effects title={t('profile.deletion.goes')} tone="danger" effects={WHAT_GOES} />
        <Effects title={t('profile.deletion.stays')} tone="plain" effects={WHAT_STAYS} />
      </Body>
      <ActionBar>
        <Button
          needsNetwork
          look="destructive"
          label={t('profile.deletion.ask')}
          onPress={() => setIsConfirming(true)}
        />
      </ActionBar>
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          icon="delete-outline"
          title={t('profile.deletion.confirmTitle')}
          detail={t('profile.deletion.confirmDetail')}
          confirmLabel={t('profile.deletion.confirm')}
          onConfirm={confirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

function Effects(props: { title: string; tone: Tone; effects: Effect[] }): ReactElement {
  const { t } = useWords();
  const role = useRole();
  const mine = props.effects.filter(({ roles }) => role && roles.includes(role));
  return (
    <Card>
      <Text role="heading" step="subhead">
        {props.title}
      </Text>
      {mine.map(({ name, icon }) => (
        <Row key={name} gap={12}>
          <IconDisc name={icon} size={36} tone={props.tone} />
          <Text grow>{t(`profile.deletion.effects.${name}`)}</Text>
        </Row>
      ))}
    </Card>
  );
}
