import type { ReactNode } from 'react';
import { Row } from './Row';
import { Text } from './Text';
import { TextOrNode } from './TextOrNode';

export function SectionTitle({ title, aside }: { title: string; aside?: ReactNode }): ReactNode {
  return (
    <Row between>
      <Text variant="title" role="heading" aria-level={2}>
        {title}
      </Text>
      <TextOrNode variant="caption" align="right">
        {aside}
      </TextOrNode>
    </Row>
  );
}
