import { Marketplace, type BuyerWithBid } from './marketplace';
import type { Person } from './person';
import type { Server } from './server';

/** A WAV header and a moment of silence. */
export const SAMPLE_RECORDING = Buffer.concat([Buffer.from('RIFF\0\0\0\0WAVE'), Buffer.alloc(800)]);
export const AWKWARD_NAME = 'Café "Zoë" \\N 🚗; drop';

/** A little of everything: a charged call with a recording and a dispute, and a free one. */
export async function fillSample(server: Server): Promise<BuyerWithBid & { market: Marketplace }> {
  const market = await new Marketplace(server).setUp();
  const campaign = await market.campaign({ name: AWKWARD_NAME, geo: ['US'], record: true });
  const made = await market.buyerWithBid({ campaign });
  await market.phoneSwitch.place(campaign, 30);
  const { callId } = await market.phoneSwitch.place(campaign, 120);
  await market.phoneSwitch.send('uploadRecording', { params: { callId }, body: SAMPLE_RECORDING });
  const params = { id: await newestCallId(made.buyer) };
  const body = { reason: 'other', note: 'Two lines:\nthe caller wanted a loan.' } as const;
  await made.buyer.call('submitDispute', { params, body });
  return { market, ...made };
}

async function newestCallId(buyer: Person): Promise<string> {
  return (await buyer.call('listCalls')).items[0]?.id ?? '';
}
