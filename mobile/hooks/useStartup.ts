import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { watchConnection } from '@/lib/connection';
import { openSavedCache } from '@/lib/savedCache';
import { session } from '@/lib/session';

void SplashScreen.preventAutoHideAsync();
watchConnection();
// A keychain that cannot be read leaves the user signed out.
const restoring = session
  .restore()
  .catch(() => undefined)
  .then(openSavedCache);

/** Holds the splash screen until the fonts, the session and the offline copy are in. */
export function useStartup(): boolean {
  const [restored, setRestored] = useState(false);
  const [fontsLoaded, fontError] = useFonts({
    Poppins_400Regular,
    Poppins_500Medium,
    Poppins_600SemiBold,
    Poppins_700Bold,
    ...Ionicons.font,
  });
  const ready = restored && (fontsLoaded || fontError !== null);

  useEffect(() => {
    void restoring.then(() => setRestored(true));
  }, []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  return ready;
}
