import type { Person } from '@ppc/core/contract/adminAccess';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { CopyableText } from '@/components/common/CopyableText';
import { DetailRow } from '@/components/common/DetailRow';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { ROLE_LABELS } from '@/constants/accountLabels';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFormat } from '@/hooks/useFormat';
import { confirm } from '@/lib/feedback';

export function PersonSheet({
  person,
  onClose,
}: {
  person: Person;
  onClose: () => void;
}): ReactNode {
  const request = { params: { id: person.id } };
  const format = useFormat();
  const resetPassword = useApiMutation('resetPassword');
  const resetAuthenticator = useApiMutation('resetAuthenticator', {
    success: 'Authenticator reset',
    onSuccess: onClose,
  });

  async function askToReset(): Promise<void> {
    const message = `${person.name} is signed out everywhere, and sets up a new one at the next sign-in.`;
    if (
      await confirm({
        title: 'Reset the authenticator?',
        message,
        confirmLabel: 'Reset',
        danger: true,
      })
    ) {
      resetAuthenticator.mutate(request);
    }
  }
  function show(workspaceId: string): void {
    onClose();
    router.push(`/admin-workspace/${workspaceId}`);
  }
  return (
    <Sheet title={person.name} onClose={onClose}>
      <DetailRow label="Email" value={person.email} />
      <DetailRow label="Joined" value={format.date(person.createdAt)} />
      <DetailRow label="Authenticator" value={person.mfaEnrolled ? 'In use' : 'Not set up'} />
      {person.workspaces.map(({ id, name, role }) => (
        <ListRow
          key={id}
          icon="business-outline"
          title={name}
          subtitle={ROLE_LABELS[role]}
          onPress={() => show(id)}
        />
      ))}
      {resetPassword.data ? (
        <>
          <CopyableText label="Password reset link" value={resetPassword.data.link} />
          <Text variant="caption">
            Whoever opens it is signed in as {person.name}. It works once, until{' '}
            {format.time(resetPassword.data.expiresAt)}.
          </Text>
        </>
      ) : (
        <Button
          variant="outline"
          label="Reset password"
          pending={resetPassword.isPending}
          onPress={() => resetPassword.mutate(request)}
        />
      )}
      {person.mfaEnrolled && (
        <Button
          variant="danger"
          label="Reset authenticator"
          pending={resetAuthenticator.isPending}
          onPress={askToReset}
        />
      )}
    </Sheet>
  );
}
