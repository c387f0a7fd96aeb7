import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii } from '@/constants/theme';
import { Divider } from './Divider';
import { Figures, type Figure } from './Figures';
import { NavyPanel } from './NavyPanel';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props extends Figure {
  side?: Figure;
  aside?: ReactNode;
  figures?: readonly Figure[];
  note?: string;
  children?: ReactNode;
}

export function HeroCard({ label, value, side, aside, figures, note, children }: Props): ReactNode {
  return (
    <NavyPanel style={styles.hero}>
      <Row between wrap>
        <Stack accessible gap={0}>
          <Text variant="caption" color="onNavy">
            {label}
          </Text>
          <Text variant="display" color="white">
            {value}
          </Text>
        </Stack>
        {side && (
          <Stack accessible gap={0} align="flex-end">
            <Text variant="caption" color="onNavy">
              {side.label}
            </Text>
            <Text variant="heading" color="white">
              {side.value}
            </Text>
          </Stack>
        )}
        {aside}
      </Row>
      {figures || note ? <Divider onNavy /> : null}
      {figures && <Figures figures={figures} onNavy />}
      {note ? (
        <Text variant="caption" color="onNavy">
          {note}
        </Text>
      ) : null}
      {children}
    </NavyPanel>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 10, paddingHorizontal: 18, paddingVertical: 14, borderRadius: radii.card },
});
