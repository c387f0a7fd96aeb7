import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { ListRow } from '@/components/common/ListRow';
import { Pill } from '@/components/common/Pill';
import { QueryState } from '@/components/common/QueryState';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { ROLE_LABELS } from '@/constants/accountLabels';
import { useCan } from '@/hooks/useCan';
import { useMe } from '@/hooks/useMe';
import { useMembership } from '@/hooks/useMembership';
import { countOf } from '@/lib/format';
import { openTerms } from '@/lib/openTerms';
import { signOut } from '@/lib/signOut';
import { AuthenticatorSheet } from './AuthenticatorSheet';
import { PasswordSheet } from './PasswordSheet';
import { ProfileSheet } from './ProfileSheet';
import { TimeZoneSheet } from './TimeZoneSheet';

type Editor = 'profile' | 'password' | 'authenticator' | 'timeZone';

export function SettingsScreen(): ReactNode {
  const { role, workspace } = useMembership();
  const canManage = useCan('workspace.manage');
  const me = useMe();
  const [editor, setEditor] = useState<Editor>();
  const edit = (chosen?: Editor) => (): void => setEditor(chosen);

  return (
    <Screen title="Settings" back>
      <QueryState query={me}>
        {({ user, invitations }) => (
          <>
            <Columns>
              <Card title="Your login">
                <ListRow
                  icon="person-outline"
                  title={user.name}
                  subtitle={user.email}
                  onPress={edit('profile')}
                />
                <ListRow
                  icon="lock-closed-outline"
                  tone="violet"
                  title="Password"
                  subtitle="Set a new one"
                  onPress={edit('password')}
                />
                <ListRow
                  icon="shield-checkmark-outline"
                  tone="green"
                  title="Authenticator"
                  subtitle={user.mfaEnrolled ? 'In use' : 'Not set up'}
                  onPress={edit('authenticator')}
                />
              </Card>
              <Card title="Workspace">
                <ListRow
                  icon="swap-horizontal-outline"
                  tone="orange"
                  title="Switch workspace"
                  subtitle={`${workspace.name} · ${ROLE_LABELS[role]}`}
                  trailing={
                    invitations.length > 0 && (
                      <Pill tone="orange" label={countOf(invitations.length, 'invitation')} />
                    )
                  }
                  onPress={() => router.replace('/workspaces')}
                />
                <ListRow
                  icon="globe-outline"
                  title="Time zone"
                  subtitle={workspace.timeZone.replaceAll('_', ' ')}
                  onPress={canManage ? edit('timeZone') : undefined}
                />
                <ListRow
                  icon="document-text-outline"
                  tone="grey"
                  title="Service terms"
                  subtitle="What paid services are subject to"
                  onPress={openTerms}
                />
              </Card>
            </Columns>
            {editor === 'profile' && <ProfileSheet user={user} onClose={edit()} />}
            {editor === 'password' && <PasswordSheet onClose={edit()} />}
            {editor === 'authenticator' && (
              <AuthenticatorSheet replaces={user.mfaEnrolled} onClose={edit()} />
            )}
            {editor === 'timeZone' && <TimeZoneSheet onClose={edit()} />}
          </>
        )}
      </QueryState>
      <Row>
        <Button
          small
          worksOffline
          variant="danger"
          icon="log-out-outline"
          label="Sign out"
          onPress={signOut}
        />
      </Row>
    </Screen>
  );
}
