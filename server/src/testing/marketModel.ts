// The routing and billing rules once more, as plainly as they can be written: lists, and sums over
// them. It shares no code with the engine, and keeps no running total.

const DAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const sum = (items, of) => items.reduce((total, item) => total + of(item), 0);
const inFlight = (call) => call.state === 'ringing' || call.state === 'live';
const wallClock = (ms, timeZone) => new Date(ms).toLocaleString('sv-SE', { timeZone }).split(' ');

function isOpen(hours, [day, time]) {
  if (!hours) return true;
  const minutes = (clock) => Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3, 5));
  const now = new Date(day).getUTCDay() * 1440 + minutes(time);
  return Object.entries(hours).some(([name, { start, end }]) => {
    const length = (minutes(end) - minutes(start) + 1440) % 1440 || 1440;
    return (now - DAYS.indexOf(name) * 1440 - minutes(start) + 10_080) % 10_080 < length;
  });
}

/** The caller edits `campaigns`, `workspaces`, `bids`, `destinations`, `rules` and `deposits`. */
export class MarketModel {
  campaigns = [];
  workspaces = [];
  bids = [];
  destinations = [];
  rules = [];
  deposits = [];
  calls = [];

  balance(workspace) {
    const own = (row) => row.workspace === workspace;
    const paidIn = sum(this.deposits.filter(own), (deposit) => deposit.cents);
    return paidIn - sum(this.calls.filter(own), (call) => call.charge);
  }

  held(workspace) {
    return sum(this.calls, (call) =>
      call.workspace === workspace && inFlight(call) ? call.price : 0,
    );
  }

  private slotsUsed(bid, day) {
    return this.calls.filter(
      (call) => call.bid === bid && call.day === day && (call.charge || inFlight(call)),
    ).length;
  }

  private candidates(campaign, region, earlier, nowMs) {
    return this.bids.flatMap((bid) => {
      const workspace = this.workspaces.find(({ id }) => id === bid.workspaceId);
      const wall = wallClock(nowMs, workspace.timeZone);
      const buffer = bid.bufferSecOverride ?? campaign.bufferSec;
      const takesPart =
        bid.campaignId === campaign.id &&
        workspace.status === 'approved' &&
        workspace.receivingEnabled &&
        bid.status === 'active' &&
        bid.amountCents >= campaign.minBidCents &&
        buffer <= campaign.maxBufferSec &&
        (bid.geo.length === 0 || bid.geo.includes(region)) &&
        earlier.filter((call) => call.bid === bid).length < 2 &&
        this.slotsUsed(bid, wall[0]) < bid.dailyCap &&
        this.balance(workspace) - this.held(workspace) >= bid.amountCents;
      if (!takesPart) return [];

      return this.destinations.flatMap((destination) => {
        const rule = this.rules.find(
          (it) => it.campaignId === campaign.id && it.destinationId === destination.id,
        );
        const busy = this.calls.filter(
          (call) => call.destination === destination && inFlight(call),
        );
        const usable =
          destination.workspaceId === workspace.id &&
          destination.enabled &&
          isOpen(destination.hours, wall) &&
          !earlier.some((call) => call.destination === destination) &&
          busy.length < destination.concurrencyCap &&
          busy.filter((call) => call.bid === bid).length < (rule?.concurrencyCap ?? Infinity);
        const rank = Math.floor((bid.amountCents * Math.min(campaign.bufferSec, buffer)) / buffer);
        const score = (bid.lastUntil > nowMs ? 1e12 : 0) + (rule?.priority ?? 50) * 1e6 - rank;
        const terms = { price: bid.amountCents, buffer, cap: bid.dailyCap, day: wall[0] };
        return usable ? [{ bid, workspace, destination, score, ...terms }] : [];
      });
    });
  }

  /** The right target or reason. A tie may go to any of its parties, so `given` settles it. */
  route({ callId, attempt, campaignId, region }, nowMs, given) {
    const earlier = this.calls.filter((call) => call.callId === callId);
    const repeat = earlier.find((call) => call.attempt === attempt);
    if (repeat) return repeat.answer;
    const last = earlier.at(-1);
    if (last && last.attempt > attempt) return 'call_ended';
    if (last && !last.bid) return attempt > 5 ? 'too_many_attempts' : last.answer;
    if (last && last.state !== 'ringing') return 'call_ended';
    if (last)
      this.report(
        { type: 'ended', callId, attempt: last.attempt, talkMs: 0, reason: 'failed' },
        nowMs,
      );

    const campaign = this.campaigns.find(({ id }) => id === campaignId);
    const call = {
      callId,
      attempt,
      state: 'missed',
      charge: 0,
      qualified: false,
      answer: 'no_buyer',
    };
    if (attempt > 5) call.answer = 'too_many_attempts';
    else if (campaign.status !== 'active') call.answer = 'campaign_inactive';
    else {
      const candidates = this.candidates(campaign, region, earlier, nowMs);
      const best = candidates.filter(({ score }) =>
        candidates.every((other) => score <= other.score),
      );
      const winner = best.find(({ destination }) => destination.target === given) ?? best[0];
      const ringing = { state: 'ringing', deadline: nowMs + 120_000 };
      if (winner) Object.assign(call, winner, ringing, { answer: winner.destination.target });
    }
    this.calls.push(call);
    return call.answer;
  }

  report({ type, callId, attempt, talkMs, reason }, nowMs) {
    const attempts = this.calls.filter((call) => call.callId === callId);
    const call = attempts.at(-1);
    if (attempts.length > 1 && !attempt) return 'invalid';
    if (!call?.bid || (attempt && attempt !== call.attempt)) return 'ignored';
    const { bid, workspace } = call;

    if (type === 'answered') {
      if (call.state !== 'ringing') return 'ignored';
      Object.assign(call, { state: 'live', deadline: nowMs + 4 * 3_600_000 + 120_000 });
      bid.misses = 0;
      return 'applied';
    }
    const isLate = call.swept;
    if (!inFlight(call) && !isLate) return 'ignored';
    const wasRinging = call.state === 'ringing';
    const answered = talkMs > 0 || call.state === 'live' || call.state === 'completed';
    call.state = answered ? 'completed' : 'missed';
    call.swept = false;
    call.qualified = talkMs >= call.buffer * 1000;
    const stillFits =
      this.slotsUsed(bid, call.day) < call.cap &&
      this.balance(workspace) - this.held(workspace) >= call.price;
    if (call.qualified && (!isLate || stillFits)) call.charge = call.price;
    if (isLate) return 'applied';

    if (answered && wasRinging) bid.misses = 0;
    if (answered) bid.shorts = call.qualified ? 0 : (bid.shorts ?? 0) + 1;
    else if (reason === 'failed') bid.misses = (bid.misses ?? 0) + 1;
    if (bid.misses === 5 || bid.shorts === 20) {
      Object.assign(bid, { misses: 0, shorts: 0, lastUntil: nowMs + 900_000 });
    }
    return 'applied';
  }

  sweep(nowMs) {
    for (const call of this.calls.filter((it) => inFlight(it) && it.deadline <= nowMs)) {
      Object.assign(call, { state: call.state === 'live' ? 'completed' : 'missed', swept: true });
    }
  }
}
