import { isMarketRole, isProfessional } from '@naranhi/domain/accounts/roles';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Identity } from '../../components/profile/Identity';
import { Badge } from '../../components/ui/Badge';
import { Body } from '../../components/ui/Body';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { RootHeader } from '../../components/ui/Headers';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { StandingBadge } from '../../components/verification/Standing';
import { useAccount } from '../../hooks/useAccount';
import { useSignOut } from '../../hooks/useSession';
import { useStanding } from '../../hooks/useVerification';
import { useWords } from '../../i18n/words';
import { MembershipStrip } from '../membership/MembershipStrip';
import { ActivityTiles } from './ActivityTiles';
import { ProfileMenu } from './ProfileMenu';

export function ProfileScreen(): ReactElement {
  const { t } = useWords();
  const query = useAccount();

  return (
    <Screen header={<RootHeader title={t('common.tabs.Profile')} />}>
      <Body gap={20}>
        <Loaded query={query}>
          {(account) => (
            <>
              <Identity account={account}>
                {account.role === 'consumer' && (
                  <Badge
                    icon="crown-outline"
                    tone={account.membership === 'plus' ? 'waiting' : 'ended'}
                    label={t(`market.tiers.${account.membership}`)}
                  />
                )}
                {isProfessional(account.role) && <MyStanding />}
              </Identity>
              {isMarketRole(account.role) && <ActivityTiles role={account.role} />}
              {account.role === 'consumer' && <MembershipStrip />}
              <ProfileMenu account={account} />
            </>
          )}
        </Loaded>
        {!query.isLoading && <WaysOut />}
      </Body>
    </Screen>
  );
}

function MyStanding(): ReactElement | null {
  const { data } = useStanding();
  return data ? <StandingBadge standing={data.standing} /> : null;
}

function WaysOut(): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const signOut = useSignOut();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Stack gap={8}>
      <Button
        look="outlined"
        size="pill"
        icon="logout"
        label={t('profile.signOut')}
        onPress={() => setIsSigningOut(true)}
      />
      <Touchable onPress={() => navigation.navigate('DeleteAccount')}>
        <Text step="strong" color="danger" align="center">
          {t('profile.deletion.title')}
        </Text>
      </Touchable>
      {isSigningOut && (
        <ConfirmDialog
          worksOffline
          icon="logout"
          title={t('profile.signOutTitle')}
          detail={t('profile.signOutDetail')}
          confirmLabel={t('profile.signOut')}
          onConfirm={signOut}
          onClose={() => setIsSigningOut(false)}
        />
      )}
    </Stack>
  );
}
