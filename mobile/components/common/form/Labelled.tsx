import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { Row } from '../Row';
import { Text } from '../Text';

export interface Labels {
  label: string;
  /** To the right of the label. */
  hint?: string;
  /** Under the control, until an error takes its place. */
  help?: string;
}

interface Props extends Labels {
  ref?: Ref<View>;
  error?: string;
  children: ReactNode;
}

export function Labelled({ ref, label, hint, help, error, children }: Props): ReactNode {
  return (
    <View ref={ref} collapsable={false} style={{ gap: 4 }}>
      <Row between wrap gap={0} style={{ columnGap: 8 }}>
        <Text variant="label">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </Row>
      {children}
      {error ? (
        <Text role="alert" variant="caption" weight="medium" color="red">
          {error}
        </Text>
      ) : null}
      {help && !error ? <Text variant="caption">{help}</Text> : null}
    </View>
  );
}
