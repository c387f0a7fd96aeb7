import { usePathname } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/constants/theme';
import { useTabs } from '@/hooks/useTabs';
import { useWorkspace } from '@/hooks/useWorkspace';
import { Divider } from '../common/Divider';
import { Logo } from '../common/Logo';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';
import { SidebarLink } from './SidebarLink';

const SETTINGS = { title: 'Settings', href: '/settings', icon: 'settings', tone: 'grey' } as const;

export function Sidebar(): ReactNode {
  const { name, brand } = useWorkspace();
  const { top, bottom } = useSafeAreaInsets();
  const tabs = useTabs();
  const [, route] = usePathname().split('/');
  return (
    <View
      role="navigation"
      aria-label="Main"
      style={[styles.sidebar, { paddingTop: top, paddingBottom: bottom + 12 }]}
    >
      <Row gap={10} style={styles.identity}>
        <Logo size={44} brandColor={brand?.color ?? colors.accent} />
        <Stack grow gap={0}>
          <Text variant="heading" color="navy" numberOfLines={1}>
            {brand?.name ?? 'Pay Per Call'}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {name}
          </Text>
        </Stack>
      </Row>
      <ScrollView>
        {tabs.map((tab, index) => (
          <Fragment key={tab.name}>
            {tab.section !== tabs[index - 1]?.section && (
              <Text variant="caption" weight="semibold" style={styles.section}>
                {tab.section}
              </Text>
            )}
            <SidebarLink tab={tab} active={route === tab.name || route === tab.detail} />
          </Fragment>
        ))}
      </ScrollView>
      <Stack gap={8}>
        <Divider />
        <SidebarLink tab={SETTINGS} active={route === 'settings'} />
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: {
    width: 260,
    paddingHorizontal: 12,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
  identity: { paddingHorizontal: 6, paddingTop: 30, paddingBottom: 12 },
  section: {
    paddingHorizontal: 12,
    paddingTop: 18,
    paddingBottom: 6,
    fontSize: 11,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
});
