import type { Account } from '@naranhi/domain/accounts/account';
import { formatPhone } from '@naranhi/domain/accounts/contact';
import { isMarketRole, isProfessional } from '@naranhi/domain/accounts/roles';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { LANGUAGE_NAMES, LanguageSheet } from '../../components/profile/LanguageSheet';
import { MenuGroup } from '../../components/profile/MenuGroup';
import { MenuRow } from '../../components/ui/MenuRow';
import { useWords } from '../../i18n/words';
import { chooseLanguage } from '../../stores/phone.store';
import { dotted } from '../../utils/dotted';

const LEGAL_PAGES = [
  { page: 'terms', icon: 'file-document-outline' },
  { page: 'privacy', icon: 'shield-lock-outline' },
  { page: 'credits', icon: 'map-outline' },
] as const;

export function ProfileMenu({ account }: { account: Account }): ReactElement {
  const { t, language } = useWords();
  const { navigate } = useNavigation();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  return (
    <>
      <MenuGroup title={t('profile.activity')}>
        {account.role === 'consumer' && (
          <MenuRow
            icon="clipboard-text-outline"
            label={t('home.myRequests')}
            onPress={() => navigate('MyRequests', {})}
          />
        )}
        {isMarketRole(account.role) && (
          <MenuRow
            icon="handshake-outline"
            label={t('deals.mine')}
            onPress={() => navigate('MyDeals')}
          />
        )}
        <MenuRow
          icon="post-outline"
          label={t('community.myPosts')}
          onPress={() => navigate('MyPosts')}
        />
        <MenuRow
          icon="account-cancel-outline"
          label={t('community.blocks.list')}
          onPress={() => navigate('BlockedAuthors')}
        />
      </MenuGroup>

      <MenuGroup title={t('profile.account')}>
        {isProfessional(account.role) && (
          <MenuRow
            icon="check-decagram-outline"
            label={t('verification.title')}
            onPress={() => navigate('Verification')}
          />
        )}
        <MenuRow
          icon="account-edit-outline"
          label={t('profile.names')}
          detail={dotted(account.displayName, account.nickname)}
          onPress={() => navigate('EditProfile')}
        />
        <MenuRow
          icon="cellphone"
          label={t('signIn.phone')}
          detail={formatPhone(account.phone)}
          onPress={() => navigate('ChangeContact', { kind: 'phone' })}
        />
        <MenuRow
          icon="email-outline"
          label={t('signIn.email')}
          detail={account.email ?? t('common.none')}
          onPress={() => navigate('ChangeContact', { kind: 'email' })}
        />
        <MenuRow
          icon="translate"
          label={t('profile.language')}
          detail={LANGUAGE_NAMES[language]}
          onPress={() => setIsChoosingLanguage(true)}
        />
      </MenuGroup>

      <MenuGroup title={t('profile.about')}>
        {LEGAL_PAGES.map(({ page, icon }) => (
          <MenuRow
            key={page}
            icon={icon}
            label={t(`legal.titles.${page}`)}
            onPress={() => navigate('Legal', { page })}
          />
        ))}
      </MenuGroup>

      {isChoosingLanguage && (
        <LanguageSheet onChoose={chooseLanguage} onClose={() => setIsChoosingLanguage(false)} />
      )}
    </>
  );
}
