import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export { useIsFocused };

/** False in a tab that is mounted but not on top, and while the app is in the background. */
export function useIsShown(): boolean {
  const inFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return useIsFocused() && inFront;
}
