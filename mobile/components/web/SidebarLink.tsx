import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, tints } from '@/constants/theme';
import type { TabLink } from '@/hooks/useTabs';
import { CountBadge } from '../common/CountBadge';
import { Text } from '../common/Text';
import { NavLink } from '../shell/NavLink';
import { TabIcon } from '../shell/TabIcon';

interface Props {
  tab: Pick<TabLink, 'title' | 'href' | 'icon' | 'tone'> & { waiting?: number };
  active: boolean;
}

export function SidebarLink({ tab, active }: Props): ReactNode {
  return (
    <NavLink
      tab={tab}
      active={active}
      style={[styles.link, active && { backgroundColor: tints[tab.tone].fill }]}
    >
      <TabIcon tab={tab} active={active} size={20} />
      <Text grow weight={active ? 'semibold' : 'medium'} color={active ? 'ink' : 'body'}>
        {tab.title}
      </Text>
      <CountBadge count={tab.waiting} />
    </NavLink>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 46,
    paddingHorizontal: 12,
    borderRadius: radii.control,
  },
});
