import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/constants/theme';
import { useEntry } from '@/hooks/useEntry';
import { useIsWide } from '@/hooks/useIsWide';
import { MembershipContext } from '@/hooks/useMembership';
import { QueryState } from '../common/QueryState';
import { Spinner } from '../common/Spinner';
import { Sidebar } from '../web/Sidebar';
import { StandingReads } from './StandingReads';

/** The one gate in front of every screen that needs a workspace. */
export function MainLayout(): ReactNode {
  const entry = useEntry();
  const wide = useIsWide();

  if (entry.step === 'redirect') return <Redirect href={entry.to} />;
  if (entry.step === 'wait') {
    return (
      <View style={styles.waiting}>
        <QueryState query={entry.me}>{() => <Spinner />}</QueryState>
      </View>
    );
  }
  return (
    <MembershipContext key={entry.membership.id} value={entry.membership}>
      <StandingReads />
      <View style={styles.frame}>
        {wide && <Sidebar />}
        <View role="main" style={styles.main}>
          <Stack screenOptions={{ headerShown: false }} />
        </View>
      </View>
    </MembershipContext>
  );
}

const styles = StyleSheet.create({
  waiting: {
    flex: 1,
    justifyContent: 'center',
    padding: space.gutter,
    backgroundColor: colors.page,
  },
  frame: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
});
