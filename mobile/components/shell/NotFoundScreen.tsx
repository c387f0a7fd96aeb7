import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AuthScreen } from '../common/AuthScreen';
import { Button } from '../common/Button';

export function NotFoundScreen(): ReactNode {
  return (
    <AuthScreen title="No such page" subtitle="The link may be mistyped or out of date.">
      <Button worksOffline label="Open the console" onPress={() => router.replace('/')} />
    </AuthScreen>
  );
}
