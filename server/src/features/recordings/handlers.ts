import { recordingsEndpoints } from '@ppc/core/contract/recordings';
import type { Context } from '../../context';
import type { Handlers } from '../../handler';
import { mediaSizeBytes, recordingPath } from '../../platform/media';
import { Refusal } from '../../refusal';
import { callsOf, WAS_ANSWERED, type CallQuery } from '../calls/read';
import { downloadAudio } from './download';
import { storeRecording } from './upload';

async function linkTo(ctx: Context, calls: CallQuery, origin: string): Promise<{ url: string }> {
  const key = (await calls.select('recordingKey').executeTakeFirst())?.recordingKey;
  if (!key || (await mediaSizeBytes(recordingPath(ctx.settings.dataDir, key))) === null) {
    throw new Refusal(404, 'not_found', 'Recording not available');
  }
  const path = recordingsEndpoints.downloadRecording.path.replace(':key', key);
  return { url: ctx.signedUrls.create(origin, path) };
}

export const recordingsHandlers: Handlers<typeof recordingsEndpoints> = {
  uploadRecording: (ctx, { params, http }) => storeRecording(ctx, params.callId, http),

  getRecording(ctx, { caller, params, http }) {
    const answered = callsOf(ctx.db, caller.workspace).where(WAS_ANSWERED);
    return linkTo(ctx, answered.where('id', '=', params.id), http.origin);
  },

  getAdminRecording: (ctx, { params, http }) =>
    linkTo(ctx, ctx.db.selectFrom('calls').where('id', '=', params.id), http.origin),

  downloadRecording: ({ settings }, { params, http }) =>
    downloadAudio(recordingPath(settings.dataDir, params.key), http.headers.range),
};
