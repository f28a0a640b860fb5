import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback } from 'react';

/**
 * Turns off the iOS swipe back while the screen is focused. The first screen of a route group is
 * swiped away by the root stack, so the group's own screen needs the option too.
 */
export function useSwipeBackLock(): void {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      function setGestureEnabled(gestureEnabled: boolean): void {
        navigation.setOptions({ gestureEnabled });
        navigation.getParent()?.setOptions({ gestureEnabled });
      }
      setGestureEnabled(false);
      return () => setGestureEnabled(true);
    }, [navigation]),
  );
}
