import { OperatorError } from '../operatorError';
import { packagePath } from '../packagePath';
import { startSwitch } from '../phoneSwitch/startSwitch';
import { readSwitchSettings } from '../phoneSwitch/switchSettings';
import { stopSignal } from './serve';

export async function runSwitch(): Promise<void> {
  const settings = readSwitchSettings(process.env);
  const stopped = stopSignal();
  const { failed, stop } = await startSwitch(settings, packagePath('switch'));
  const { host, port } = settings.listen;
  console.log(`The switch is running at sip:${host}:${port}`);

  const hasFailed = await Promise.race([stopped.then(() => false), failed.then(() => true)]);
  await stop();
  if (hasFailed) throw new OperatorError('Kamailio or rtpengine ended, so the switch stopped.');
}
