import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import type { Advice } from './advice';
import { FixButton } from './FixButton';

interface Props {
  advice: Advice;
  /** Buttons, which move under the words when both do not fit. */
  children?: ReactNode;
}

export function AdviceRow({ advice: { text, tone, fix }, children }: Props): ReactNode {
  return (
    <Row wrap style={styles.row}>
      <Text variant="caption" weight="medium" color={tone} style={styles.words}>
        {text}
      </Text>
      <Row wrap style={[styles.row, styles.buttons]}>
        {children}
        {fix && fix !== 'raiseCap' && <FixButton fix={fix} />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', rowGap: 2 },
  words: { flexGrow: 1, flexBasis: 120 },
  buttons: { flexShrink: 1 },
});
