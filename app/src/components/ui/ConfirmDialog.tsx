import { type ReactElement, useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';

import { useCloseWhenCovered } from '../../hooks/useCloseWhenCovered';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useWords } from '../../i18n/words';
import { colors } from '../../theme/colors';
import { radius, shadows } from '../../theme/shape';
import { Button } from './Button';
import { IconDisc, type IconName } from './Icon';
import { Notice } from './Notice';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  confirmLabel: string;
  dismissLabel?: string;
  isDestructive?: boolean;
  worksOffline?: boolean;
  /** The dialog closes once this succeeds, and shows the failure if it does not. */
  onConfirm(): unknown;
  onClose(): void;
}

/** Asks before something that cannot be undone. Open for as long as it is mounted. */
export function ConfirmDialog(props: Props): ReactElement {
  const { isDestructive, worksOffline, onClose } = props;
  const { t, explain } = useWords();
  const isBlocked = !useIsOnline() && !worksOffline;
  const [failure, setFailure] = useState<unknown>();
  useCloseWhenCovered(onClose);

  async function confirm(): Promise<void> {
    try {
      await props.onConfirm();
      onClose();
    } catch (error) {
      setFailure(error);
    }
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={props.title}
      onRequestClose={onClose}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Stack gap={20} style={styles.dialog}>
          <Stack gap={8} align="center">
            <IconDisc tile name={props.icon} size={64} tone={isDestructive ? 'danger' : 'notice'} />
            <Text role="heading" step="subhead" align="center" style={styles.title}>
              {props.title}
            </Text>
            <Text color="secondary" align="center">
              {props.detail}
            </Text>
          </Stack>
          <Stack gap={8}>
            {isBlocked && <Notice icon="cloud-off-outline">{t('common.offlineAction')}</Notice>}
            {!isBlocked && failure !== undefined && <Notice isFailure>{explain(failure)}</Notice>}
            <Button
              look={isDestructive ? 'destructive' : 'primary'}
              label={props.confirmLabel}
              disabled={isBlocked}
              onPress={confirm}
            />
            <Button
              look="plain"
              label={props.dismissLabel ?? t('common.cancel')}
              onPress={onClose}
            />
          </Stack>
        </Stack>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centre: { flexGrow: 1, justifyContent: 'center', padding: 24 },
  dialog: {
    paddingTop: 28,
    paddingHorizontal: 22,
    paddingBottom: 12,
    borderRadius: radius.section,
    backgroundColor: colors.page,
    boxShadow: shadows.dialog,
  },
  title: { marginTop: 8 },
});
