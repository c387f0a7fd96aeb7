import type { Call } from '@ppc/core/contract/calls';
import type { ReactNode } from 'react';
import { Stack } from '@/components/common/Stack';
import type { Column } from '@/components/common/TableRow';
import { Text } from '@/components/common/Text';
import type { Format } from '@/hooks/useFormat';
import { areaOf, isInFlight, lengthText, progressText } from '@/lib/calls/outcome';
import { STATUS_PILLS } from '@/lib/disputes';
import { formatPhone } from '@/lib/format';
import { BufferMeter } from './BufferMeter';
import { OutcomePill } from './OutcomePill';
import { Ticking } from './Ticking';

function caller(call: Call): ReactNode {
  return (
    <Stack grow gap={0}>
      <Text variant="label" numberOfLines={1}>
        {areaOf(call)}
      </Text>
      <Text variant="caption" numberOfLines={1}>
        {call.callerNumber && formatPhone(call.callerNumber)}
        {call.repeatOfCallId && (
          <Text variant="caption" weight="semibold" color="amber">
            {' · Repeat caller'}
          </Text>
        )}
      </Text>
    </Stack>
  );
}

function duration(call: Call): ReactNode {
  const live = call.state === 'live';
  return (
    <Ticking call={call}>
      {(talkSec) => (
        <Stack grow gap={3}>
          <Text variant="label" weight="regular" numberOfLines={1}>
            {lengthText(call, talkSec)}
            {live && <Text variant="caption">{` · ${progressText(talkSec, call.bufferSec)}`}</Text>}
          </Text>
          {live && <BufferMeter talkSec={talkSec} bufferSec={call.bufferSec} />}
        </Stack>
      )}
    </Ticking>
  );
}

function charge(call: Call, money: Format['money']): ReactNode {
  const dispute = call.dispute && STATUS_PILLS[call.dispute.status];
  return (
    <Stack gap={0} align="flex-end">
      <Text variant="label">{isInFlight(call) ? '–' : money(call.charge)}</Text>
      {dispute && (
        <Text variant="caption" color={dispute.tone}>
          {dispute.label}
        </Text>
      )}
    </Stack>
  );
}

export function callColumns(when: Format['time'], money: Format['money']): Column<Call>[] {
  return [
    { title: 'Time', flex: 0.9, cell: (call) => when(call.startedAt) },
    { title: 'Caller', flex: 2, cell: caller },
    {
      title: 'Campaign',
      flex: 1.5,
      cell: (call) => (
        <Stack grow gap={0}>
          <Text variant="label" weight="regular" numberOfLines={1}>
            {call.campaignName}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {call.destinationName}
          </Text>
        </Stack>
      ),
    },
    { title: 'Duration', flex: 1.5, cell: duration },
    { title: 'Result', flex: 1.2, cell: (call) => <OutcomePill call={call} /> },
    { title: 'Charge', flex: 1.1, right: true, cell: (call) => charge(call, money) },
  ];
}
