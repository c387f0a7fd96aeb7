import type { ReactNode } from 'react';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

export interface Figure {
  label: string;
  value: string | number;
}

interface Props {
  figures: readonly Figure[];
  onNavy?: boolean;
}

export function Figures({ figures, onNavy }: Props): ReactNode {
  return (
    <Row
      wrap
      align="flex-start"
      style={{ justifyContent: onNavy ? 'space-between' : 'space-around' }}
    >
      {figures.map(({ label, value }) => (
        <Stack key={label} accessible gap={0} align={onNavy ? 'flex-start' : 'center'}>
          <Text variant={onNavy ? 'heading' : 'figure'} color={onNavy ? 'white' : 'primary'}>
            {value}
          </Text>
          <Text variant="caption" color={onNavy ? 'onNavy' : 'muted'}>
            {label}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}
