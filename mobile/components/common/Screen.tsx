import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '@/constants/theme';
import { DataAgesContext, ReportAgeContext, type DataAges } from '@/hooks/useDataAges';
import { useIsWide } from '@/hooks/useIsWide';
import { useOnline } from '@/hooks/useOnline';
import { useRefresh } from '@/hooks/useRefresh';
import { useWorkspace } from '@/hooks/useWorkspace';
import { Header, type HeaderProps } from './Header';
import { OfflineNotice } from './OfflineNotice';
import { ScrollArea } from './ScrollArea';
import { Stack } from './Stack';
import { StatusBanner } from './StatusBanner';

interface Props extends HeaderProps {
  top?: ReactNode;
  footer?: ReactNode;
  /** False around a list that scrolls by itself. */
  scroll?: boolean;
  /** For the screen that explains the workspace's status itself. */
  hideStatus?: boolean;
  children?: ReactNode;
}

export function Screen(props: Props): ReactNode {
  const { top, footer, scroll = true, hideStatus, children, ...header } = props;
  const { status } = useWorkspace();
  const { bottom, left, right } = useSafeAreaInsets();
  const [ages, setAges] = useState<DataAges>({});
  const online = useOnline();
  const wide = useIsWide();
  const pull = useRefresh();

  const gutter = { paddingHorizontal: wide ? space.wideGutter : space.gutter };
  const saved = Object.values(ages).filter((age) => age !== null);
  const fillsScreen = saved.length === 0 && Object.keys(ages).length > 0;
  const showsOffline = !online && !fillsScreen;
  const showsStatus = status !== 'approved' && !hideStatus;
  // Under a tab, the bottom bar already clears the home indicator.
  const paddingBottom = header.back || wide ? bottom : 0;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { paddingLeft: left, paddingRight: right }]}
    >
      <View style={[styles.column, { paddingBottom }]}>
        <Header {...header} />
        {top && <View style={wide && gutter}>{top}</View>}
        {(showsOffline || showsStatus) && (
          <Stack gap={8} style={[styles.notices, gutter]}>
            {showsOffline && <OfflineNotice savedAtMs={saved.sort((a, b) => a - b)[0]} />}
            {showsStatus && <StatusBanner status={status} />}
          </Stack>
        )}
        <ReportAgeContext value={setAges}>
          <DataAgesContext value={ages}>
            {scroll ? (
              <ScrollArea
                refreshControl={<RefreshControl {...pull} />}
                contentContainerStyle={[styles.content, gutter]}
              >
                {children}
              </ScrollArea>
            ) : (
              <View style={styles.fill}>{children}</View>
            )}
          </DataAgesContext>
        </ReportAgeContext>
        {footer && <View style={[styles.footer, gutter]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: 1320 },
  fill: { flex: 1 },
  notices: { paddingTop: space.gap },
  content: { gap: space.gap, paddingTop: space.gap, paddingBottom: space.wideGutter },
  footer: { paddingVertical: 10, borderTopWidth: 1, borderColor: colors.border },
});
