import { useEffect, type ReactNode } from 'react';
import { useStore } from '@/hooks/useStore';
import { openQuestion } from '@/lib/feedback';
import { createStore } from '@/lib/store';
import { ConfirmDialog } from './ConfirmDialog';
import { Toaster } from './Toaster';

const hosts = createStore<string[]>([]);

/** Whether a dialog or another sheet lies over the sheet whose overlays have this id. */
export function useIsCovered(id: string): boolean {
  const open = useStore(hosts);
  return useStore(openQuestion) !== null || open.slice(0, -1).includes(id);
}

/**
 * The dialog and the toast. iOS can only show them from inside the topmost modal, so the root
 * and every sheet hold one of these, and the one mounted last does the showing.
 */
export function Overlays({ id = 'root' }: { id?: string }): ReactNode {
  const onTop = useStore(hosts).at(-1) === id;
  const question = useStore(openQuestion);
  useEffect(() => {
    hosts.set([...hosts.get(), id]);
    return () => hosts.set(hosts.get().filter((host) => host !== id));
  }, [id]);

  if (!onTop) return null;
  return (
    <>
      {question && <ConfirmDialog {...question} />}
      <Toaster />
    </>
  );
}
