import type { OwnMembership } from '@ppc/core/contract/identity';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FormFailure } from '@/components/common/form/FormFailure';
import { TextField } from '@/components/common/form/TextField';
import { ListRow } from '@/components/common/ListRow';
import { Row } from '@/components/common/Row';
import { ROLE_LABELS } from '@/constants/accountLabels';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useStore } from '@/hooks/useStore';
import { confirm } from '@/lib/feedback';
import { followedInvitation } from '@/lib/followedInvitation';
import { openNewWorkspace } from './openWorkspace';

const codeIn = (link: string): string => /code=([\w-]+)/.exec(link)?.[1] ?? link;

export function InvitationCard({
  invitation,
  emailProven,
}: {
  invitation: OwnMembership;
  emailProven: boolean;
}): ReactNode {
  const { id, role, workspace } = invitation;
  const followed = useStore(followedInvitation);
  const knownCode = followed?.id === id ? followed.code : undefined;
  const form = useApiForm('acceptInvitation', {
    params: { id },
    defaults: { code: '' },
    toBody: ({ code }) => ({ code: knownCode ?? codeIn(code) }),
    onSaved: (membership) => {
      followedInvitation.set(null);
      return openNewWorkspace(membership);
    },
  });
  const decline = useApiMutation('declineInvitation', {
    onSuccess: () => followedInvitation.set(null),
  });

  async function askToDecline(): Promise<void> {
    const message = `Joining ${workspace.name} later will take a new invitation.`;
    if (
      await confirm({
        title: 'Decline this invitation?',
        message,
        confirmLabel: 'Decline',
        danger: true,
      })
    ) {
      decline.mutate({ params: { id } });
    }
  }
  return (
    <Card highlight>
      <ListRow
        icon="mail-open-outline"
        tone="orange"
        title={workspace.name}
        subtitle={`Invitation · ${ROLE_LABELS[role]}`}
      />
      {!emailProven && !knownCode && (
        <TextField
          form={form}
          name="code"
          label="Invitation link"
          kind="url"
          help="Paste the link that you were sent. It shows that this address is yours."
        />
      )}
      <FormFailure form={form} />
      <Row>
        <Button
          grow
          variant="grey"
          label="Decline"
          pending={decline.isPending}
          onPress={askToDecline}
        />
        <Button grow label="Accept" pending={form.pending} onPress={form.submit} />
      </Row>
    </Card>
  );
}
