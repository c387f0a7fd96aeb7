import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { useIsWide } from '@/hooks/useIsWide';
import { Row } from './Row';
import { Stack } from './Stack';

/** Its children side by side when wide, and one under another on a phone. */
export function Columns({ children }: PropsWithChildren): ReactNode {
  if (!useIsWide()) return <Stack>{children}</Stack>;
  return (
    <Row gap={16} align="flex-start">
      {Children.map(children, (child) => child && <Stack grow>{child}</Stack>)}
    </Row>
  );
}
