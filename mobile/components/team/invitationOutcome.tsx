import type { Invitation } from '@ppc/core/contract/team';
import type { ReactNode } from 'react';
import { CopyableText } from '@/components/common/CopyableText';
import type { FormOutcome } from '@/components/common/form/FormSheet';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/hooks/useFormat';

/** What the inviter sees next: that the mail is on its way, or the link to pass on. */
export function invitationOutcome(invitation: Invitation): FormOutcome {
  return {
    title: invitation.link ? 'Pass this link on' : 'Invitation sent',
    content: <NextStep {...invitation} />,
  };
}

function NextStep({ email, link, expiresAt }: Invitation): ReactNode {
  const format = useFormat();
  return (
    <>
      <Text>
        {link
          ? `This server sends no mail, so send this link to ${email} yourself. It is shown only now.`
          : `A link is on its way to ${email}.`}
        {expiresAt && ` It works until ${format.date(expiresAt)}.`}
      </Text>
      {link && <CopyableText label="Invitation link" value={link} />}
    </>
  );
}
