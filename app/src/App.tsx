import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from './api/cache';
import { Toasts } from './components/ui/Toasts';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashBoundary } from './screens/crash/CrashBoundary';

export function App(): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <CrashBoundary>
              <RootNavigator />
            </CrashBoundary>
            <Toasts />
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
