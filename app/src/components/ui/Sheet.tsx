import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { BackHandler, Keyboard, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCloseWhenCovered } from '../../hooks/useCloseWhenCovered';
import { useWords } from '../../i18n/words';
import { colors } from '../../theme/colors';
import { GUTTER, radius } from '../../theme/shape';
import { IconDisc, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { useCoverScreen } from './SheetHost';
import { Stack } from './Stack';
import { Text } from './Text';

/** Text inputs in a sheet must be the sheet's own, or it would not rise with the keyboard. */
export const IsInSheet = createContext(false);

interface Props {
  title: string;
  detail?: string;
  /** Centres the heading under this icon. */
  icon?: IconName;
  /** Fills the screen, for content whose length changes as the user types. */
  isTall?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** Open for as long as it is mounted: `{isOpen && <Sheet onClose={…} />}`. */
export function Sheet({ title, detail, icon, isTall, onClose, children }: Props): ReactElement {
  const { t } = useWords();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);
  const align = icon ? 'center' : undefined;
  useCoverScreen();
  useCloseWhenCovered(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    sheet.current?.present();
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      sheet.current?.dismiss();
      return true;
    });
    return () => back.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={sheet}
      // It also reports sliding away after it is unmounted, when another sheet may be open.
      onDismiss={() => sheet.current && onClose()}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top + 24}
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? FULL_HEIGHT : undefined}
      // Edge to edge, Android resizes nothing for the keyboard, so the sheet has to lift itself.
      android_keyboardInputMode="adjustPan"
      keyboardBlurBehavior="restore"
      stackBehavior="push"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Stack
          role="dialog"
          aria-modal
          aria-label={title}
          gap={16}
          style={[styles.content, { paddingBottom: insets.bottom + 20 }]}
        >
          <Stack gap={4} align={align} style={!icon && styles.heading}>
            {icon && <IconDisc tile name={icon} size={60} tone="notice" />}
            <Text role="heading" step="section" align={align} style={styles.title}>
              {title}
            </Text>
            {detail !== undefined && (
              <Text color="secondary" align={align}>
                {detail}
              </Text>
            )}
          </Stack>
          <IsInSheet value>{children}</IsInSheet>
          <View style={styles.close}>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
        </Stack>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const FULL_HEIGHT = ['100%'];

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.4}
      style={[props.style, styles.backdrop]}
    />
  );
}

// The library's own background and handle announce themselves in English, as sliders.
function Background({ style }: Pick<ViewProps, 'style'>): ReactElement {
  return <View style={[style, styles.background]} />;
}

function Handle(): ReactElement {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.heading },
  background: {
    borderTopLeftRadius: radius.section,
    borderTopRightRadius: radius.section,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 48,
    height: 5,
    marginTop: 10,
    marginBottom: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
  },
  content: { paddingHorizontal: GUTTER },
  heading: { paddingRight: 36 },
  title: { marginTop: 8 },
  close: { position: 'absolute', top: 0, right: 8 },
});
