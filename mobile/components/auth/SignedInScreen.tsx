import type { ReplyOf } from '@ppc/core/contract/index';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { AuthScreen } from '@/components/common/AuthScreen';
import { Button } from '@/components/common/Button';
import { QueryState } from '@/components/common/QueryState';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { useMe } from '@/hooks/useMe';
import { useSession } from '@/hooks/useSession';
import { signOut } from '@/lib/signOut';

interface Props {
  title: string;
  subtitle?: string;
  /** The way out other than signing out. */
  leave?: { label: string; onPress: () => void };
  children: (me: ReplyOf<'getMe'>) => ReactNode;
}

/** A step that needs a login but no workspace. */
export function SignedInScreen({ leave, children, ...heading }: Props): ReactNode {
  const { token } = useSession();
  const me = useMe();
  if (!token) return <Redirect href="/sign-in" />;

  const footer = (
    <>
      {leave && <Button worksOffline variant="link" {...leave} />}
      <Row between>
        <Text variant="caption">{me.data?.user.email}</Text>
        <Button worksOffline variant="link" label="Sign out" onPress={signOut} />
      </Row>
    </>
  );
  return (
    <AuthScreen {...heading} footer={footer}>
      <QueryState query={me}>{children}</QueryState>
    </AuthScreen>
  );
}
