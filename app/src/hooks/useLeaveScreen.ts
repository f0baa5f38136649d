import { type StackActionType, useNavigation, useRoute } from '@react-navigation/native';

/**
 * Pops or replaces this very screen. A plain `replace` acts on whichever screen is on top, and
 * during a slow call the user may have gone back or moved on.
 */
export function useLeaveScreen(): (action: StackActionType) => void {
  const navigation = useNavigation();
  const route = useRoute();
  return (action) =>
    navigation.dispatch({ ...action, source: route.key, target: navigation.getState()?.key });
}
