import parseRange from 'range-parser';
import type { Download } from '../../handler';
import { mediaSizeBytes, readMedia } from '../../platform/media';
import { notFound } from '../../refusal';

const UNSATISFIABLE = -1;

/** The whole file, or the one byte range asked for. Any other Range header is ignored. */
export async function downloadAudio(path: string, rangeHeader = ''): Promise<Download> {
  const size = await mediaSizeBytes(path);
  if (size === null) throw notFound();
  const contentType = path.endsWith('.mp3') ? 'audio/mpeg' : 'audio/wav';
  const ranges = rangeHeader.startsWith('bytes=') ? parseRange(size, rangeHeader) : [];
  if (ranges === UNSATISFIABLE) {
    const headers = { 'content-range': `bytes */${size}` };
    return { status: 416, contentType, headers, body: Buffer.alloc(0) };
  }

  const [range, another] = Array.isArray(ranges) ? ranges : [];
  const headers = { 'accept-ranges': 'bytes', 'content-length': size };
  if (!range || another) return { contentType, headers, body: readMedia(path) };
  return {
    status: 206,
    contentType,
    headers: {
      ...headers,
      'content-length': range.end - range.start + 1,
      'content-range': `bytes ${range.start}-${range.end}/${size}`,
    },
    body: readMedia(path, range),
  };
}
