import type { Invitation } from '@ppc/core/contract/team';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { CopyableText } from '@/components/common/CopyableText';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/hooks/useFormat';

/** What the inviter sees next: that the mail is on its way, or the link to pass on. */
export function InvitationSheet({
  invitation,
  onClose,
}: {
  invitation: Invitation;
  onClose: () => void;
}): ReactNode {
  const { email, link, expiresAt } = invitation;
  const format = useFormat();
  return (
    <Sheet title={link ? 'Pass this link on' : 'Invitation sent'} onClose={onClose}>
      <Text>
        {link
          ? `This server sends no mail, so send this link to ${email} yourself. It is shown only now.`
          : `A link is on its way to ${email}.`}
        {expiresAt && ` It works until ${format.date(expiresAt)}.`}
      </Text>
      {link && <CopyableText label="Invitation link" value={link} />}
      <Button worksOffline label="Done" onPress={onClose} />
    </Sheet>
  );
}
