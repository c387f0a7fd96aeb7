import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, space } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { useRefresh } from '@/hooks/useRefresh';
import { useWorkspace } from '@/hooks/useWorkspace';
import { IconButton } from './IconButton';
import { Logo } from './Logo';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  /** The workspace's name unless given. */
  subtitle?: string;
  back?: boolean;
}

function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** A bar under the status bar on a phone, and a page banner when wide. */
export function Header({ title, subtitle, back }: HeaderProps): ReactNode {
  const { name, brand } = useWorkspace();
  const { top } = useSafeAreaInsets();
  const { refreshing, onRefresh } = useRefresh();
  const wide = useIsWide();
  const owner = brand && !name.startsWith(brand.name) ? `${brand.name} · ${name}` : name;
  return (
    <Row
      gap={10}
      style={[
        styles.bar,
        wide ? [styles.banner, { marginTop: top + 16 }] : { paddingTop: top + 10 },
        brand && { borderBottomWidth: 4, borderColor: brand.color },
      ]}
    >
      {back && (
        <IconButton variant="plain" color="white" icon="arrow-back" label="Back" onPress={goBack} />
      )}
      {!back && !wide && <Logo brandColor={brand?.color} />}
      <Stack grow gap={0}>
        <Text
          role="heading"
          variant="heading"
          color="white"
          numberOfLines={1}
          style={wide && styles.wideTitle}
        >
          {title}
        </Text>
        <Text variant="caption" color="onNavy" numberOfLines={1}>
          {subtitle ?? owner}
        </Text>
      </Stack>
      {wide && (
        <IconButton
          variant="navy"
          icon="refresh"
          label="Refresh"
          disabled={refreshing}
          onPress={onRefresh}
        />
      )}
      {!wide && title !== 'Settings' && (
        <IconButton
          variant="navy"
          icon="settings-outline"
          label="Settings"
          onPress={() => router.push('/settings')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 12, paddingBottom: 10, backgroundColor: colors.navy },
  banner: {
    marginHorizontal: space.wideGutter,
    paddingHorizontal: 20,
    paddingTop: 14,
    paddingBottom: 14,
    borderRadius: radii.card,
  },
  wideTitle: { fontSize: 22, lineHeight: 30 },
});
