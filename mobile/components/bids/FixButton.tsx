import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCan } from '@/hooks/useCan';
import type { Fix } from './advice';

const ELSEWHERE = {
  setUp: { label: 'Set up', href: '/receiving' },
  editHours: { label: 'Edit hours', href: '/receiving' },
  addLines: { label: 'Add lines', href: '/receiving' },
  addFunds: { label: 'Add funds', href: '/wallet?fund=1' },
} as const;

/** Clears a blocker that lies outside the bid, or leads to where it can be cleared. */
export function FixButton({ fix }: { fix: Exclude<Fix, 'raiseCap'> }): ReactNode {
  const allowed = useCan(fix === 'addFunds' ? 'wallet.fund' : 'receiving.write');
  const { mutate, isPending } = useApiMutation('updateWorkspace', { success: 'Receiving is on' });
  if (!allowed) return null;
  if (fix === 'turnOn') {
    const turnOn = (): void => mutate({ body: { receivingEnabled: true } });
    return <Button small variant="outline" label="Turn on" pending={isPending} onPress={turnOn} />;
  }
  const { label, href } = ELSEWHERE[fix];
  return <Button small variant="outline" label={label} onPress={() => router.navigate(href)} />;
}
