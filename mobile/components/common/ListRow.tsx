import type { ReactNode } from 'react';
import { space, type IconName, type Tone } from '@/constants/theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  value?: string | number;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow(props: Props): ReactNode {
  const { title, subtitle, icon, tone = 'blue', value, trailing, onPress } = props;
  const row = (
    <Row gap={10} style={{ minHeight: space.target }}>
      {icon && <IconTile icon={icon} tone={tone} size={subtitle ? 40 : 34} />}
      <Stack grow gap={0}>
        <Text weight={subtitle ? 'semibold' : 'medium'} color="ink">
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </Stack>
      {value !== undefined && (
        <Text weight="semibold" color="ink" align="right">
          {value}
        </Text>
      )}
      {trailing}
      {onPress && <Icon name="chevron-forward" size={18} color="muted" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
}
