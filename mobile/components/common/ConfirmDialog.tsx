import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import type { Question } from '@/lib/feedback';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';

export function ConfirmDialog(props: Question & { answer: (yes: boolean) => void }): ReactNode {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', danger, answer } = props;
  const decline = (): void => answer(false);
  useEffect(() => {
    if (Platform.OS === 'ios') Keyboard.dismiss();
  }, []);

  const dialog = (
    <View style={styles.scrim}>
      <Stack align="center" style={styles.dialog}>
        <IconTile round size={56} icon="alert" tone={danger ? 'red' : 'orange'} />
        <Text role="heading" aria-level={2} variant="heading" align="center">
          {title}
        </Text>
        <Text align="center">{message}</Text>
        <Stack gap={8} style={styles.buttons}>
          <Button worksOffline variant="grey" label={cancelLabel} onPress={decline} />
          <Button
            worksOffline
            variant={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answer(true)}
          />
        </Stack>
      </Stack>
    </View>
  );
  // iOS leaves a sheet stuck on screen if it closes while a modal of its own is still closing.
  if (Platform.OS === 'ios') {
    return (
      <View aria-modal onAccessibilityEscape={decline} style={StyleSheet.absoluteFill}>
        {dialog}
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={decline}
    >
      {dialog}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 20,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    padding: 20,
    borderRadius: radii.sheet,
    backgroundColor: colors.white,
  },
  // Cancel comes first, so that it takes the keyboard focus, but is drawn last.
  buttons: { alignSelf: 'stretch', flexDirection: 'column-reverse', marginTop: 4 },
});
