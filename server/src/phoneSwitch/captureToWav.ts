import { setImmediate } from 'node:timers/promises';
import { PHONE_SAMPLE_RATE, wavHeader } from '../platform/wav';
import { G711_SAMPLES } from './g711';

const PCAP_HEADER_BYTES = 24;
const RECORD_HEADER_BYTES = 16;
const UDP_HEADER_BYTES = 8;
const RTP_HEADER_BYTES = 12;
const PACKETS_PER_TURN = 2000;

interface AudioPacket {
  arrivalSec: number;
  port: number;
  source: number;
  timestamp: number;
  samples: Int16Array;
  codes: Buffer;
}

/** The G.711 packets of a little-endian pcap of raw IPv4, as rtpengine writes it. */
function* audioPackets(pcap: Buffer): Generator<AudioPacket> {
  for (let at = PCAP_HEADER_BYTES; at + RECORD_HEADER_BYTES <= pcap.length;) {
    const arrivalSec = pcap.readUInt32LE(at) + pcap.readUInt32LE(at + 4) / 1e6;
    const start = at + RECORD_HEADER_BYTES;
    at = start + pcap.readUInt32LE(at + 8);
    const udp = pcap.subarray(start + 4 * ((pcap[start] ?? 0) & 0x0f), at);
    const rtp = udp.subarray(UDP_HEADER_BYTES);
    const [flags = 0, type = 0] = rtp;
    const samples = G711_SAMPLES[type & 0x7f];
    if (!samples || flags >> 6 !== 2) continue;

    let skip = RTP_HEADER_BYTES + 4 * (flags & 0x0f);
    if (rtp.length < skip + 4) continue;
    if (flags & 0x10) skip += 4 + 4 * rtp.readUInt16BE(skip + 2);
    const padding = flags & 0x20 ? (rtp.at(-1) ?? 0) : 0;
    yield {
      arrivalSec,
      port: udp.readUInt16BE(2),
      timestamp: rtp.readUInt32BE(4),
      source: rtp.readUInt32BE(8),
      samples,
      codes: rtp.subarray(skip, rtp.length - padding),
    };
  }
}

/** A stereo WAV with the caller on the left, or null if no audio passed. */
export async function captureToWav(pcap: Buffer, callerPort: number): Promise<Buffer | null> {
  let firstSec = Infinity;
  let lastSec = 0;
  let seen = 0;
  // Calls are being routed meanwhile, so a long capture is read in turns.
  const isTurnOver = (): boolean => ++seen % PACKETS_PER_TURN === 0;
  for (const { arrivalSec } of audioPackets(pcap)) {
    firstSec = Math.min(firstSec, arrivalSec);
    lastSec = Math.max(lastSec, arrivalSec);
    if (isTurnOver()) await setImmediate();
  }
  if (lastSec === 0) return null;

  const frames = new Int16Array(2 * Math.ceil((lastSec - firstSec + 0.02) * PHONE_SAMPLE_RATE));
  const offsets = new Map<string, number>();
  for (const { arrivalSec, port, source, timestamp, samples, codes } of audioPackets(pcap)) {
    // Timestamps place packets without jitter; arrival anchors a new stream, or one that jumped.
    const arrival = Math.round((arrivalSec - firstSec) * PHONE_SAMPLE_RATE);
    let offset = offsets.get(`${port} ${source}`) ?? Infinity;
    if (Math.abs(timestamp + offset - arrival) > PHONE_SAMPLE_RATE) {
      offset = arrival - timestamp;
      offsets.set(`${port} ${source}`, offset);
    }
    const first = 2 * (timestamp + offset) + (port === callerPort ? 0 : 1);
    codes.forEach((code, index) => (frames[first + 2 * index] = samples[code] ?? 0));
    if (isTurnOver()) await setImmediate();
  }
  return Buffer.concat([wavHeader(2, 16, frames.byteLength), Buffer.from(frames.buffer)]);
}
