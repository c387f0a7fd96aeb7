import { enterApp } from '@/components/auth/enterApp';
import { refresh } from '@/lib/queryClient';
import { session } from '@/lib/session';

export function openWorkspace(id: string): void {
  session.chooseWorkspace(id);
  enterApp();
}

/** For a membership that was just made, which the gate has yet to hear of. */
export async function openNewWorkspace({ workspaceId }: { workspaceId: string }): Promise<void> {
  await refresh(['getMe']);
  openWorkspace(workspaceId);
}
