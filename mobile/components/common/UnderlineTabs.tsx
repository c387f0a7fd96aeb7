import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import type { Option } from './Chip';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  tabs: readonly (Option<Value> & { count?: number })[];
  value: Value;
  onChange: (value: Value) => void;
}

export function UnderlineTabs<Value extends string>(props: Props<Value>): ReactNode {
  const { tabs, value, onChange } = props;
  const wide = useIsWide();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, wide && styles.wideStrip]}
      contentContainerStyle={styles.fill}
    >
      <View role="tablist" style={[styles.fill, styles.list]}>
        {tabs.map((tab) => {
          const selected = tab.value === value;
          return (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={selected}
              onPress={() => onChange(tab.value)}
              style={[styles.tab, wide ? styles.wideTab : styles.fill, selected && styles.selected]}
            >
              <Text
                variant="label"
                weight={selected ? 'semibold' : 'medium'}
                color={selected ? 'orange' : 'grey'}
              >
                {tab.count === undefined ? tab.label : `${tab.label} (${tab.count})`}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, backgroundColor: colors.white },
  wideStrip: { backgroundColor: 'transparent' },
  list: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border },
  fill: { flexGrow: 1 },
  tab: {
    minHeight: 46,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  wideTab: { paddingHorizontal: 24 },
  selected: { borderColor: colors.accent },
});
