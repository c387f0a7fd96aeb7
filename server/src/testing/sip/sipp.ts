import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { freeUdpPort } from '../../phoneSwitch/probes';
import { requireProgram } from '../programs';

export interface PartyOptions {
  port?: number;
  address?: string;
  calls?: number;
  args?: string[];
}

/** Whether the port is bound, by the kernel's table: a probe of our own could take it. */
const isBound = (port: number): boolean =>
  readFileSync('/proc/net/udp', 'utf8').includes(
    `:${port.toString(16).toUpperCase().padStart(4, '0')} 0000`,
  );

/** Starts sipp on loopback. `done` gives the messages that it saw, or fails if a call strayed from the script. */
export async function startParty(
  steps: string[],
  options: PartyOptions = {},
): Promise<{ done: Promise<string> }> {
  const { port = await freeUdpPort(), address = '127.0.0.1', calls = 1, args = [] } = options;
  const dir = mkdtempSync(join(tmpdir(), 'sipp-'));
  const files = { script: join(dir, 'script.xml'), messages: join(dir, 'messages') };
  writeFileSync(
    files.script,
    `<?xml version="1.0"?>\n<scenario>\n${steps.join('\n')}\n</scenario>`,
  );
  writeFileSync(files.messages, '');
  const flags = {
    sf: files.script,
    i: address,
    // sipp's media ports are fixed, so each party has a loopback address of its own for them.
    mi: `127.1.${port >> 8}.${port & 0xff}`,
    ci: address,
    p: port,
    m: calls,
    timeout: 150,
    message_file: files.messages,
  };
  const child = spawn(
    requireProgram('sipp'),
    [
      ...Object.entries(flags).flatMap(([flag, value]) => [`-${flag}`, String(value)]),
      // With -aa, sipp answers the switch's keep-alives by itself.
      ...[
        '-aa',
        '-bind_local',
        '-nostdin',
        '-timeout_error',
        ...(calls === 1 ? ['-trace_msg'] : []),
      ],
      ...args,
    ],
    { cwd: dir, stdio: ['ignore', 'ignore', 'pipe'] },
  );
  const kill = (): boolean => child.kill('SIGKILL');
  process.once('exit', kill);
  let complaints = '';
  child.stderr.on('data', (text) => (complaints += text));
  const done = once(child, 'close').then(([code]) => {
    process.off('exit', kill);
    const messages = readFileSync(files.messages, 'utf8');
    rmSync(dir, { recursive: true });
    if (code !== 0) throw new Error(`sipp ended with ${code}: ${complaints}\n${messages}`);
    return messages;
  });
  // It is awaited later, perhaps after it has failed.
  done.catch(() => undefined);
  while (child.exitCode === null && !isBound(port)) await setTimeout(20);
  return { done };
}
