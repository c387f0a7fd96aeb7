import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { colors, radii, tints } from '@/constants/theme';
import { useStore } from '@/hooks/useStore';
import { lastNotice } from '@/lib/feedback';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const CONFIG: ToastConfig = {
  success: ({ isVisible, text1, props }) => {
    if (!isVisible) return null;
    const tone = props.tone as 'green' | 'red';
    return (
      <Row role="alert" style={[styles.toast, { borderLeftColor: tints[tone].text }]}>
        <Icon name={tone === 'green' ? 'checkmark-circle' : 'alert-circle'} color={tone} />
        <Text variant="label">{text1}</Text>
      </Row>
    );
  },
};

/** Picks up a notice that is still due, so one raised in a sheet outlives the sheet. */
export function Toaster(): ReactNode {
  const notice = useStore(lastNotice);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    const visibilityTime = (notice?.untilMs ?? 0) - Date.now();
    if (!notice || visibilityTime <= 0) return;
    Toast.show({ text1: notice.text, props: { tone: notice.tone }, visibilityTime });
  }, [notice]);
  return <Toast config={CONFIG} topOffset={top + 8} swipeable={false} />;
}

const styles = StyleSheet.create({
  toast: {
    minHeight: 48,
    maxWidth: 420,
    marginHorizontal: 60,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderLeftWidth: 4,
    borderRadius: radii.control,
    backgroundColor: colors.white,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.2)',
  },
});
