import type { ComponentProps, ReactNode } from 'react';
import { Text } from './Text';

/** For a slot that takes either plain words or an element of the caller's own. */
export function TextOrNode(props: ComponentProps<typeof Text>): ReactNode {
  const plain = typeof props.children === 'string' || typeof props.children === 'number';
  return plain ? <Text {...props} /> : props.children;
}
