import { useEffect, useState } from 'react';
import type { CallChoices } from '@/lib/calls/choices';
import { readChoices, writeChoices } from '@/services/callChoices';
import { useMembership } from './useMembership';

/** The feed's remembered filters and grouping; undefined until they have been read. */
export function useCallChoices(): [CallChoices | undefined, (choices: CallChoices) => void] {
  const { id } = useMembership();
  const [known, setKnown] = useState<{ id: string; choices: CallChoices }>();
  useEffect(() => {
    void readChoices(id).then((choices) => setKnown({ id, choices }));
  }, [id]);

  function choose(choices: CallChoices): void {
    setKnown({ id, choices });
    void writeChoices(id, choices);
  }
  return [known?.id === id ? known.choices : undefined, choose];
}
