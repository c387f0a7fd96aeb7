import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/theme';
import { Button, type Action } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint: string;
  action?: Action;
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps): ReactNode {
  return (
    <Card style={styles.card}>
      <IconTile round icon={icon} tone="grey" size={72} />
      <Text variant="heading" align="center" role="heading" aria-level={2}>
        {title}
      </Text>
      <Text color="muted" align="center" style={styles.hint}>
        {hint}
      </Text>
      {action && <Button variant="outline" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingHorizontal: 24, paddingVertical: 32 },
  hint: { maxWidth: 360 },
});
