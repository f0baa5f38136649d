import { useIsFocused } from '@react-navigation/native';

import { useIsInForeground } from './useIsInForeground';

/** A screen stays mounted under others, and while the app is in the background. */
export function useIsInView(): boolean {
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  return isFocused && isInForeground;
}
