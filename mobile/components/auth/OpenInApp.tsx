import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { Button } from '@/components/common/Button';

/** Mail programs follow only web links, so the web page hands the link on to the phone app. */
export function OpenInApp({ path }: { path: string }): ReactNode {
  if (Platform.OS !== 'web') return null;
  return (
    <Button
      variant="quiet"
      icon="phone-portrait-outline"
      label="Open in the phone app"
      onPress={() => Linking.openURL(`${Constants.expoConfig?.scheme}://${path}`)}
    />
  );
}
