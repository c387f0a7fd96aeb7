import { router } from 'expo-router';

/** The gate at the root knows what comes next: the picker, the authenticator or the first tab. */
export function enterApp(): void {
  router.replace('/');
}
