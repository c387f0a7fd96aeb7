import type { BidLimits, BidTerms } from '@ppc/core/rules/bids';
import { effectiveBufferSec } from '@ppc/core/rules/qualification';
import { rankValueCents } from '@ppc/core/rules/ranking';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { colors, radii } from '@/constants/theme';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useCan } from '@/hooks/useCan';
import { useFormat } from '@/hooks/useFormat';
import { countOf } from '@/lib/format';

function Line({ label, value }: { label: string; value: string | undefined }): ReactNode {
  return (
    <Row accessible between>
      <Text variant="label" weight="regular" color="body">
        {label}
      </Text>
      <Text variant="label" color="primary" style={styles.value}>
        {value ?? '–'}
      </Text>
    </Row>
  );
}

/** What the typed terms would mean. A figure is blank while a term that it needs is not valid. */
export function BidPreview({
  terms,
  campaign,
}: {
  terms: Partial<BidTerms>;
  campaign: BidLimits;
}): ReactNode {
  const { money } = useFormat();
  const { data: wallet } = useApiQuery('getWallet', {}, { enabled: useCan('wallet.read') });
  const { amount, dailyCap, bufferSecOverride } = terms;
  const bufferSec = effectiveBufferSec(campaign.bufferSec, bufferSecOverride ?? null);
  const isRanked = amount && bufferSecOverride !== undefined;

  return (
    <Stack gap={4} style={styles.panel}>
      <Line
        label="Most you can spend a day"
        value={amount && dailyCap ? money(amount * dailyCap) : undefined}
      />
      <Line
        label={bufferSec > campaign.bufferSec ? 'Ranks as, with your longer buffer' : 'Ranks as'}
        value={isRanked ? money(rankValueCents(amount, campaign.bufferSec, bufferSec)) : undefined}
      />
      {wallet && (
        <Line
          label="Your balance covers"
          value={
            amount
              ? countOf(Math.floor((wallet.balance - wallet.held) / amount), 'call')
              : undefined
          }
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 12, borderRadius: radii.button, backgroundColor: colors.page },
  value: { flexShrink: 0 },
});
