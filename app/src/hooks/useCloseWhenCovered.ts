import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

/**
 * For what floats above every screen. A tap on a notification can open another screen at any time,
 * and a question left hanging over that would seem to be about it.
 */
export function useCloseWhenCovered(onClose: () => void): void {
  const screen = use(NavigationContext);
  useEffect(() => screen?.addListener('blur', () => onClose()), [screen, onClose]);
}
