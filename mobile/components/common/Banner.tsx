import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, tints, type IconName, type Tone } from '@/constants/theme';
import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
}

export function Banner({ tone, icon, title, message, action }: Props): ReactNode {
  const { fill, text } = tints[tone];
  return (
    <Row
      gap={10}
      role={tone === 'red' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: fill, borderColor: `${text}33` }]}
    >
      <Icon name={icon} size={22} color={tone} />
      <Stack grow gap={0}>
        <Text variant="label" color={tone}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color="body">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button small variant="outline" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 12, paddingVertical: 10, borderWidth: 1, borderRadius: radii.card },
});
