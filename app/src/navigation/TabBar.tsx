import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { useRole } from '../hooks/useSession';
import { useWords } from '../i18n/words';
import { colors } from '../theme/colors';
import { radius, shadows } from '../theme/shape';
import type { TabRoutes } from './routes';

const ICONS: Record<keyof TabRoutes, { idle: IconName; active: IconName }> = {
  Home: { idle: 'home-outline', active: 'home' },
  Browse: { idle: 'map-search-outline', active: 'map-search' },
  Console: { idle: 'clipboard-text-outline', active: 'clipboard-text' },
  Community: { idle: 'forum-outline', active: 'forum' },
  Profile: { idle: 'account-outline', active: 'account' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useWords();
  const postsRequests = useRole() === 'consumer';

  const slots = state.routes.map((route, index) => {
    const name = route.name as keyof TabRoutes;
    const isActive = index === state.index;
    return (
      <Slot
        key={name}
        label={t(`common.tabs.${name}`)}
        isActive={isActive}
        onPress={() => navigation.navigate(name)}
      >
        <View style={[styles.disc, isActive && styles.activeDisc]}>
          {isActive ? (
            <Icon name={ICONS[name].active} color="onPrimary" />
          ) : (
            <Icon name={ICONS[name].idle} size={24} color="quiet" />
          )}
        </View>
      </Slot>
    );
  });

  const newRequest = postsRequests && (
    <Slot label={t('common.tabs.NewRequest')} onPress={() => navigation.navigate('NewRequest', {})}>
      <View style={[styles.disc, styles.raisedDisc]}>
        <Icon name="plus" size={28} />
      </View>
    </Slot>
  );

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 8) }]}>
      {slots.slice(0, 2)}
      {newRequest}
      {slots.slice(2)}
    </View>
  );
}

interface SlotProps {
  label: string;
  isActive?: boolean;
  onPress(): void;
  children: ReactElement;
}

function Slot({ label, isActive = false, onPress, children }: SlotProps): ReactElement {
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.slot}
    >
      {children}
      <Text
        step="badge"
        color={isActive ? 'heading' : 'quiet'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: 6,
    paddingHorizontal: 4,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
    boxShadow: shadows.bar,
  },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  activeDisc: { backgroundColor: colors.primary },
  raisedDisc: {
    width: 50,
    height: 50,
    marginTop: -18,
    marginBottom: 2,
    borderWidth: 4,
    borderColor: colors.accent,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
});
