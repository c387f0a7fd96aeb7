import type { ReactNode } from 'react';
import { Enrolment } from '@/components/auth/Enrolment';
import { Sheet } from '@/components/common/Sheet';
import { toast } from '@/lib/feedback';

export function AuthenticatorSheet({
  replaces,
  onClose,
}: {
  replaces: boolean;
  onClose: () => void;
}): ReactNode {
  function finish(): void {
    toast('Authenticator saved');
    onClose();
  }
  return (
    <Sheet title={replaces ? 'Replace authenticator' : 'Set up authenticator'} onClose={onClose}>
      <Enrolment replaces={replaces} onEnrolled={finish} />
    </Sheet>
  );
}
