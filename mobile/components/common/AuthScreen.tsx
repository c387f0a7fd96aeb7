import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';
import { DataAgesContext } from '@/hooks/useDataAges';
import { Logo } from './Logo';
import { NavyPanel } from './NavyPanel';
import { OfflineNotice } from './OfflineNotice';
import { Row } from './Row';
import { ScrollArea } from './ScrollArea';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** At the foot of the card, under a rule. */
  footer?: ReactNode;
  children?: ReactNode;
}

// The card has its own offline notice, so no query inside it draws a second.
const HAS_NOTICE = { card: 0 };

export function AuthScreen({ title, subtitle, footer, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const online = useOnline();
  const insets = { paddingTop: top + 24, paddingBottom: bottom + 24 };
  return (
    <NavyPanel style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollArea contentContainerStyle={[styles.page, insets]}>
          <Row gap={12}>
            <Logo size={44} />
            <Text variant="heading" color="white" style={styles.large}>
              Pay Per Call
            </Text>
          </Row>
          <Stack gap={14} style={styles.card}>
            <Stack gap={2}>
              <Text role="heading" variant="heading" style={styles.large}>
                {title}
              </Text>
              {subtitle ? <Text color="muted">{subtitle}</Text> : null}
            </Stack>
            {!online && <OfflineNotice />}
            <DataAgesContext value={HAS_NOTICE}>{children}</DataAgesContext>
            {footer && <View style={styles.footer}>{footer}</View>}
          </Stack>
        </ScrollArea>
      </KeyboardAvoidingView>
    </NavyPanel>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20, padding: 16 },
  large: { fontSize: 22, lineHeight: 30 },
  card: {
    width: '100%',
    maxWidth: 440,
    padding: 20,
    borderRadius: radii.sheet,
    backgroundColor: colors.white,
  },
  footer: { gap: 4, paddingTop: 10, borderTopWidth: 1, borderColor: colors.border },
});
