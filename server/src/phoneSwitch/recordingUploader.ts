import { mkdirSync } from 'node:fs';
import { readdir, readFile, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { captureToWav } from './captureToWav';
import { repeat } from './repeat';
import { ApiRefusal, type SwitchApi } from './switchApi';

const CALL_ID_LENGTH = 36;
// Recording starts at the buyer's answer, so the first SDP in the notes is the one the caller got.
const CALLER_PORT = /^m=audio (\d+)/m;
const REFUSED_FOR_GOOD = [404, 413, 422];

/** Sends each finished capture to the server, and deletes it once it is there. */
export function uploadRecordings(dir: string, api: SwitchApi): () => Promise<void> {
  // rtpengine moves a call's notes here when the call is over.
  const finished = join(dir, 'metadata');
  mkdirSync(finished, { recursive: true });

  async function upload(notesPath: string): Promise<void> {
    const notes = await readFile(notesPath, 'utf8');
    const pcapName = basename(notes.slice(0, notes.indexOf('\n')));
    const pcapPath = join(dir, 'pcaps', pcapName);
    const wav = await captureToWav(await readFile(pcapPath), Number(CALLER_PORT.exec(notes)?.[1]));
    try {
      if (wav) await api.upload(pcapName.slice(0, CALL_ID_LENGTH), wav);
    } catch (error) {
      if (!(error instanceof ApiRefusal && REFUSED_FOR_GOOD.includes(error.status))) throw error;
      console.error(`Kept ${pcapPath}, because ${error.message} to its recording.`);
      return rm(notesPath);
    }
    await rm(notesPath);
    await rm(pcapPath);
  }

  return repeat('Recordings', 500, async () => {
    // One bad capture must not hold up the ones behind it.
    let problem: Error | undefined;
    for (const name of await readdir(finished)) {
      await upload(join(finished, name)).catch((error: Error) => (problem ??= error));
    }
    if (problem) throw problem;
  });
}
