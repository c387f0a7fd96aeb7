import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTabs } from '@/hooks/useTabs';

export function FirstTab(): ReactNode {
  const [first] = useTabs();
  return first && <Redirect href={first.href} />;
}
