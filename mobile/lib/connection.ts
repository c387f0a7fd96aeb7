import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { api } from './api';

const PROBE_EVERY_MS = 5000;

/** Any answer from the server puts the app back online. */
export async function probeConnection(): Promise<void> {
  await api('getHealth', {}).catch(() => undefined);
}

/** The device tells of a lost network at once, but only a request can see a dead server. */
export function watchConnection(): void {
  onlineManager.setEventListener((setOnline) => {
    const network = addNetworkStateListener(({ isConnected }) => {
      if (isConnected === false) setOnline(false);
      else void probeConnection();
    });
    const timer = setInterval(() => {
      if (!onlineManager.isOnline() && focusManager.isFocused()) void probeConnection();
    }, PROBE_EVERY_MS);
    return () => {
      network.remove();
      clearInterval(timer);
    };
  });
  focusManager.setEventListener((setFocused) => {
    const app = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => app.remove();
  });
}
