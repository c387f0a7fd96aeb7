import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { splitForBar } from '@/constants/navigation';
import { useTabs } from '@/hooks/useTabs';
import { Card } from '../common/Card';
import { CountBadge } from '../common/CountBadge';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';

export function MoreScreen(): ReactNode {
  const { inMore } = splitForBar(useTabs());
  return (
    <Screen title="More">
      {inMore.length > 0 && (
        <Card>
          {inMore.map((tab) => (
            <ListRow
              key={tab.name}
              title={tab.title}
              icon={`${tab.icon}-outline`}
              tone={tab.tone}
              trailing={<CountBadge count={tab.waiting} />}
              onPress={() => router.navigate(tab.href)}
            />
          ))}
        </Card>
      )}
      <Card>
        <ListRow
          title="Settings"
          subtitle="Profile, workspaces and sign out"
          icon="settings-outline"
          tone="grey"
          onPress={() => router.push('/settings')}
        />
      </Card>
    </Screen>
  );
}
