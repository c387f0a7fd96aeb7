import type { OwnBid } from '@ppc/core/contract/bids';
import type { Blocker } from '@ppc/core/rules/blockers';
import { MISSED_RUN_LIMIT, SHORT_RUN_LIMIT } from '@ppc/core/rules/streaks';
import type { Tone } from '@/constants/theme';
import type { Format } from '@/hooks/useFormat';
import { formatSpan } from '@/lib/format';

const MISSED_RUN_WORTH_A_WORD = 2;

/** What clears a blocker, where editing the terms or resuming does not. */
export type Fix = 'raiseCap' | 'turnOn' | 'setUp' | 'editHours' | 'addLines' | 'addFunds';

export interface Advice {
  text: string;
  tone: Tone;
  fix?: Fix;
}

type Words = Pick<Format, 'money' | 'time' | 'dayAndTime'>;

function ordinal(place: number): string {
  const isTeen = Math.floor(place / 10) % 10 === 1;
  return `${place}${(!isTeen && ['th', 'st', 'nd', 'rd'][place % 10]) || 'th'}`;
}

function explainBlocker(bid: OwnBid, blocker: Blocker, words: Words, nowMs: number): Advice {
  const { campaign, pausedAt } = bid;
  const stopped = (why: string, fix?: Fix): Advice => ({
    text: `No calls: ${why}`,
    tone: 'red',
    fix,
  });
  const waiting = (text: string, fix: Fix): Advice => ({ text, tone: 'amber', fix });
  switch (blocker) {
    case 'not_approved':
      return stopped('your workspace is not approved');
    case 'campaign_inactive':
      return stopped(
        campaign.status === 'archived' ? 'this campaign has ended' : 'this campaign is on hold',
      );
    case 'paused':
      return { text: pausedAt ? `Paused · ${words.dayAndTime(pausedAt)}` : 'Paused', tone: 'grey' };
    case 'receiving_off':
      return stopped('receiving is off for your workspace', 'turnOn');
    case 'below_minimum':
      return stopped(`the minimum bid is now ${words.money(campaign.minBid)}`);
    case 'buffer_too_long':
      return stopped(`the longest buffer is now ${campaign.maxBufferSec} s`);
    case 'capped':
      return waiting(
        `Cap reached. Resets at midnight, in ${formatSpan(bid.capResetsAt - nowMs)}`,
        'raiseCap',
      );
    case 'cap_held':
      return waiting('Live calls fill the rest of your cap', 'raiseCap');
    case 'no_destination':
      return bid.destinationIds.length > 0
        ? stopped("this bid's destinations are off or deleted", 'setUp')
        : stopped('no destination is on to ring', 'setUp');
    case 'closed':
      return waiting('No calls for now: outside your hours', 'editHours');
    case 'lines_busy':
      return waiting('No calls for now: all your lines are busy', 'addLines');
    case 'insufficient_funds':
      return stopped(`less than ${words.money(bid.amount)} is free in your wallet`, 'addFunds');
  }
}

/** The answer to "why am I not getting calls?", or the bid's place in line. */
export function adviceFor(bid: OwnBid, words: Words, nowMs: number): Advice {
  const { blocker, lastInLine, missedInARow, placeInLine } = bid;
  if (blocker) return explainBlocker(bid, blocker, words, nowMs);
  if (lastInLine) {
    const cause =
      lastInLine.reason === 'missed_run'
        ? `${MISSED_RUN_LIMIT} calls in a row went unanswered`
        : `${SHORT_RUN_LIMIT} calls in a row ended before the buffer`;
    return { text: `Last in line until ${words.time(lastInLine.until)}: ${cause}`, tone: 'red' };
  }
  const place = `${ordinal(placeInLine ?? 1)} in line`;
  if (missedInARow < MISSED_RUN_WORTH_A_WORD)
    return { text: `Receiving · ${place}`, tone: 'green' };
  return {
    text: `${place}, but you missed the last ${missedInARow} calls. At ${MISSED_RUN_LIMIT} you go last`,
    tone: 'amber',
  };
}
