import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useReducer,
} from 'react';
import { StyleSheet, View } from 'react-native';

const CountSheets = createContext((_change: 1 | -1) => {});

/** Draws sheets over its children, which a screen reader skips for as long as one is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheets, countSheets] = useReducer((open: number, change: number) => open + change, 0);
  const isCovered = openSheets > 0;
  return (
    <CountSheets value={countSheets}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </CountSheets>
  );
}

export function useCoverScreen(): void {
  const countSheets = use(CountSheets);
  useEffect(() => {
    countSheets(1);
    return () => countSheets(-1);
  }, [countSheets]);
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
