import { useId, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii } from '@/constants/theme';
import { DataAgesContext, ReportAgeContext } from '@/hooks/useDataAges';
import { useIsFocused } from '@/hooks/useIsShown';
import { useIsWide } from '@/hooks/useIsWide';
import { confirm } from '@/lib/feedback';
import { Button, type Action } from './Button';
import { IconButton } from './IconButton';
import { Overlays, useIsCovered } from './Overlays';
import { Row } from './Row';
import { ScrollArea } from './ScrollArea';
import { SlideIn } from './SlideIn';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  action?: Action & { danger?: boolean };
  cancelLabel?: string;
  /** Asks before closing, since something typed would be lost. */
  dirty?: boolean;
  /** Stays in view above the buttons. */
  notice?: ReactNode;
  children?: ReactNode;
}

const DISCARD = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
};

/** Open while it is mounted. It rises from the bottom on a phone and is a dialog when wide. */
export function Sheet(props: Props): ReactNode {
  const { title, onClose, action, cancelLabel = 'Cancel', dirty, notice, children } = props;
  const { top, bottom } = useSafeAreaInsets();
  const wide = useIsWide();
  const focused = useIsFocused();
  const id = useId();
  // On a phone what covers a sheet is inside it, and the system hides the rest.
  const hidden = useIsCovered(id) && Platform.OS === 'web';

  async function close(): Promise<void> {
    if (!dirty || (await confirm(DISCARD))) onClose();
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={focused}
      aria-label={title}
      aria-hidden={hidden}
      onRequestClose={close}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.stage, wide && styles.centred, { paddingTop: top + 24 }]}>
          <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={close} />
          <SlideIn style={[styles.panel, wide ? styles.dialog : { paddingBottom: bottom + 12 }]}>
            {!wide && <View style={styles.handle} />}
            <Row style={styles.heading}>
              <Text grow role="heading" aria-level={2} variant="heading">
                {title}
              </Text>
              <IconButton
                variant="plain"
                color="muted"
                icon="close"
                label="Close"
                onPress={close}
              />
            </Row>
            <ScrollArea style={styles.scroller} contentContainerStyle={styles.content}>
              <ReportAgeContext value={null}>
                <DataAgesContext value={{}}>{children}</DataAgesContext>
              </ReportAgeContext>
            </ScrollArea>
            {notice && <View style={styles.foot}>{notice}</View>}
            {action && (
              <Row gap={10} style={styles.foot}>
                <Button grow worksOffline variant="grey" label={cancelLabel} onPress={close} />
                <View style={styles.main}>
                  <Button variant={action.danger ? 'danger' : 'primary'} {...action} />
                </View>
              </Row>
            )}
          </SlideIn>
        </View>
      </KeyboardAvoidingView>
      <Overlays id={id} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', paddingBottom: 24 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.white,
  },
  dialog: { paddingVertical: 16, paddingHorizontal: 4, borderRadius: radii.sheet },
  handle: {
    alignSelf: 'center',
    width: 42,
    height: 4,
    marginTop: 10,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  heading: { paddingLeft: 20, paddingRight: 8, paddingTop: 4 },
  scroller: { flexGrow: 0 },
  content: { gap: 12, paddingHorizontal: 20, paddingVertical: 6 },
  foot: { paddingHorizontal: 20, paddingTop: 8 },
  main: { flex: 2 },
});
