import { openBrowserAsync } from 'expo-web-browser';
import { colors } from '@/constants/theme';

export async function openUrl(url: string): Promise<void> {
  await openBrowserAsync(url, { toolbarColor: colors.navy, controlsColor: colors.primary });
}
