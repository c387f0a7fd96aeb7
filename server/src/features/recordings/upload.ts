import type { Context } from '../../context';
import type { HttpDetails } from '../../handler';
import { touchCall } from '../../ledger/callChanges';
import { recordingPath, saveMedia } from '../../platform/media';
import { notFound, refused, tooLarge, type Refusal } from '../../refusal';

const LIMIT_BYTES = 500 * 1024 * 1024;

const overLimit = (): Refusal => tooLarge('A recording may be 500 MB at most.');

async function* measured({ stream }: HttpDetails): AsyncGenerator<Buffer> {
  let bytes = 0;
  // The request is left open on a refusal, or the refusal could not be sent.
  for await (const chunk of stream.iterator({ destroyOnReturn: false })) {
    bytes += (chunk as Buffer).length;
    if (bytes > LIMIT_BYTES) throw overLimit();
    yield chunk as Buffer;
  }
  if (bytes === 0) throw refused('empty', 'Send the recording as audio/wav or audio/mpeg.');
}

/** Only a call's last attempt can have been answered, so the recording is that attempt's. */
export async function storeRecording(
  { db, settings, live }: Context,
  switchCallId: string,
  http: HttpDetails,
): Promise<void> {
  if (Number(http.headers['content-length']) > LIMIT_BYTES) throw overLimit();
  const { id } = await db
    .selectFrom('calls')
    .select('id')
    .where('switchCallId', '=', switchCallId)
    .orderBy('ordinal', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow(notFound);

  const isMp3 = /^audio\/mpeg/i.test(http.headers['content-type'] ?? '');
  const recordingKey = `${id}.${isMp3 ? 'mp3' : 'wav'}`;
  await saveMedia(recordingPath(settings.dataDir, recordingKey), measured(http));
  const change = await db.transaction().execute((trx) => touchCall(trx, id, { recordingKey }));
  if (change.buyerWorkspaceId) live.callsChanged([change]);
}
