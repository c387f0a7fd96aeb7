import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { splitForBar } from '@/constants/navigation';
import { colors } from '@/constants/theme';
import { useTabs } from '@/hooks/useTabs';
import { CountBadge } from '../common/CountBadge';
import { Text } from '../common/Text';
import { NavLink } from './NavLink';
import { TabIcon } from './TabIcon';

const MORE = { title: 'More', href: '/more', icon: 'menu', tone: 'grey' } as const;

export function BottomBar(): ReactNode {
  const { inBar, inMore } = splitForBar(useTabs());
  const { bottom } = useSafeAreaInsets();
  const pathname = usePathname();
  const more = { ...MORE, waiting: inMore.reduce((sum, tab) => sum + tab.waiting, 0) };
  const current = inMore.some((tab) => tab.href === pathname) ? MORE.href : pathname;

  return (
    <View role="navigation" aria-label="Main" style={[styles.bar, { paddingBottom: bottom }]}>
      {(inMore.length > 0 ? [...inBar, more] : inBar).map((tab) => {
        const active = tab.href === current;
        return (
          <NavLink key={tab.title} tab={tab} active={active} style={styles.item}>
            <View style={styles.icon}>
              <TabIcon tab={tab} active={active} size={24} />
              <CountBadge corner count={tab.waiting} />
            </View>
            <Text
              weight={active ? 'semibold' : 'regular'}
              color={tab.tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={styles.label}
            >
              {('shortTitle' in tab && tab.shortTitle) || tab.title}
            </Text>
          </NavLink>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
  item: {
    flexGrow: 1,
    minWidth: 56,
    height: 63,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  icon: { width: 40, alignItems: 'center' },
  label: { fontSize: 11, lineHeight: 16 },
});
