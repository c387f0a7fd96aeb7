import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { toast } from '@/lib/feedback';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

export function CopyableText({ label, value }: { label: string; value: string }): ReactNode {
  async function copy(): Promise<void> {
    if (await setStringAsync(value)) toast('Copied');
    else toast("Couldn't copy. Select the text and copy it by hand.", 'red');
  }
  return (
    <Row style={styles.box}>
      <Stack grow gap={0}>
        <Text variant="caption" color="grey">
          {label}
        </Text>
        <Text selectable weight="medium" color="ink" testID={label}>
          {value}
        </Text>
      </Stack>
      <IconButton icon="copy-outline" label={`Copy ${label}`} onPress={copy} />
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { padding: 10, paddingLeft: 12, borderRadius: radii.control, backgroundColor: colors.field },
});
