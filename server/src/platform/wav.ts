export const PHONE_SAMPLE_RATE = 8000;

/** The 44 bytes that go before PCM samples at the telephone's rate. */
export function wavHeader(channels: 1 | 2, bitsPerSample: 8 | 16, dataBytes: number): Buffer {
  const frameBytes = (channels * bitsPerSample) / 8;
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + dataBytes, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(channels, 22);
  header.writeUInt32LE(PHONE_SAMPLE_RATE, 24);
  header.writeUInt32LE(PHONE_SAMPLE_RATE * frameBytes, 28);
  header.writeUInt16LE(frameBytes, 32);
  header.writeUInt16LE(bitsPerSample, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataBytes, 40);
  return header;
}
