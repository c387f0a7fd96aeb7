import { randomBytes } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { lockFile } from '../db/files';
import { OperatorError } from '../operatorError';
import { CallTracker, type Signal } from './callTracker';
import { findHop } from './nextHop';
import { openOutbox } from './outbox';
import { freeUdpPort, pingMedia, pingSip } from './probes';
import { requirePackages, startProgram, type Program } from './programs';
import { uploadRecordings } from './recordingUploader';
import { startRouter } from './router';
import { connectSwitchApi } from './switchApi';
import type { SwitchSettings } from './switchSettings';

const HANG_UP_WAIT_MS = 4000;

export interface RunningSwitch {
  /** Settles if Kamailio or rtpengine ends by itself. */
  failed: Promise<unknown>;
  stop(): Promise<void>;
}

/** Kamailio quotes messages when it complains, and they hold callers' numbers. */
const relayLog = (line: string): void => console.error(line.replace(/\d{7,}/g, '…'));

export async function startSwitch(
  settings: SwitchSettings,
  templatesDir: string,
): Promise<RunningSwitch> {
  const { dir, listen } = settings;
  requirePackages();
  mkdirSync(dir, { recursive: true, mode: 0o700 });
  const unlock = lockFile(join(dir, 'lock'));
  if (!unlock) throw new OperatorError(`Another switch is using ${dir}.`);

  const secret = randomBytes(16).toString('hex');
  const api = connectSwitchApi(settings);
  const outbox = openOutbox(join(dir, 'events'), api);
  const stopUploading = uploadRecordings(join(dir, 'captures'), api);
  const tracker = new CallTracker({
    api,
    findHop: (target) => findHop(target, settings),
    emit: outbox.add,
  });
  const router = await startRouter(tracker, secret);
  const values = {
    secret,
    listen: `${listen.host}:${listen.port}`,
    trunks: settings.trunks.join(','),
    routerPort: (router.address() as AddressInfo).port,
    mediaAddress: listen.host,
    mediaControlPort: await freeUdpPort(),
    capturesDir: join(dir, 'captures'),
  };
  const programs: Program[] = [];

  function render(name: string): string {
    const template = readFileSync(join(templatesDir, name), 'utf8');
    const fill = (_: string, key: keyof typeof values): string => String(values[key]);
    writeFileSync(join(dir, name), template.replace(/\{\{(\w+)\}\}/g, fill));
    return join(dir, name);
  }

  function readLine(line: string): void {
    const [callId, signal, atSec] = line.split(`${secret} `)[1]?.split(' ') ?? [];
    if (callId) void tracker.signal(callId, signal as Signal, Number(atSec) * 1000);
    else relayLog(line);
  }

  async function launch(command: string[], isReady: () => Promise<boolean>): Promise<void> {
    const program = startProgram(command, readLine);
    programs.unshift(program);
    for (;;) {
      const state = await Promise.race([program.ended, isReady()]);
      if (state === true) return;
      if (state !== false)
        throw new OperatorError(`${command[0]} did not start; its reason is above.`);
    }
  }

  async function stop(): Promise<void> {
    tracker.refuseNewCalls();
    const deadline = Date.now() + HANG_UP_WAIT_MS;
    let isHangingUp = false;
    while (tracker.liveCount > 0 && Date.now() < deadline) {
      isHangingUp ||= await pingSip(listen, secret, 'stop');
      await setTimeout(100);
    }
    for (const program of programs) await program.stop();
    router.close().closeAllConnections();
    await tracker.endAll(Date.now());
    await outbox.close();
    await stopUploading();
    await api.close();
    unlock?.();
  }

  try {
    await launch(['rtpengine', `--config-file=${render('rtpengine.conf')}`], () =>
      pingMedia(values.mediaControlPort),
    );
    await launch(
      [
        'kamailio',
        '-DD',
        '-E',
        '-m',
        '512',
        '-M',
        '16',
        '-Y',
        dir,
        '-w',
        dir,
        '-f',
        render('kamailio.cfg'),
      ],
      () => pingSip(listen, secret, 'ready'),
    );
  } catch (error) {
    await stop();
    throw error;
  }
  return { failed: Promise.race(programs.map((program) => program.ended)), stop };
}
