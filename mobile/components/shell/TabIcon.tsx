import type { ReactNode } from 'react';
import type { Tab } from '@/constants/navigation';
import { Icon } from '../common/Icon';

interface Props {
  tab: Pick<Tab, 'icon' | 'tone'>;
  active: boolean;
  size: number;
}

export function TabIcon({ tab, active, size }: Props): ReactNode {
  return <Icon name={active ? tab.icon : `${tab.icon}-outline`} size={size} color={tab.tone} />;
}
