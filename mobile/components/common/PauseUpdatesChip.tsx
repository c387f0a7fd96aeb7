import type { ReactNode } from 'react';
import { Chip } from './Chip';

interface Props {
  paused: boolean;
  onChange: (paused: boolean) => void;
}

/** Says "updates", so that nobody takes it for pausing calls. */
export function PauseUpdatesChip({ paused, onChange }: Props): ReactNode {
  return (
    <Chip
      icon={paused ? 'play' : 'pause'}
      label={paused ? 'Resume updates' : 'Pause updates'}
      selected={paused}
      onPress={() => onChange(!paused)}
    />
  );
}
