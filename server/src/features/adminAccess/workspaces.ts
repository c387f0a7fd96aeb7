import { SERVICES_OF_KIND, type Service } from '@ppc/core/access/workspaces';
import type { Workspace } from '@ppc/core/contract/identity';
import type { Context } from '../../context';
import type { Member } from '../../handler';
import { lockBooks } from '../../ledger/wallets';
import { invalid } from '../../refusal';
import type { WorkspaceRow } from '../workspace/create';
import { lockWorkspace } from '../workspace/lock';
import { readWorkspace } from '../workspace/present';
import { acting } from './acting';

interface WorkspaceChanges {
  status?: 'approved' | 'suspended';
  enabledServices?: Service[];
}

function demandSuspendable({ kind, status }: WorkspaceRow): void {
  if (kind === 'platform') throw invalid({ status: 'The marketplace itself cannot be suspended.' });
  if (status !== 'approved' && status !== 'suspended') {
    throw invalid({ status: 'This workspace was never approved. Decide its application instead.' });
  }
}

function chooseServices({ kind }: WorkspaceRow, wanted: Service[]): Service[] {
  const offered = SERVICES_OF_KIND[kind];
  const stray = wanted.find((service) => !offered.includes(service));
  if (stray) throw invalid({ enabledServices: `This kind of workspace cannot have ${stray}.` });
  return offered.filter((service) => wanted.includes(service));
}

export function updateWorkspace(
  ctx: Context,
  admin: Member,
  id: string,
  changes: WorkspaceChanges,
): Promise<Workspace> {
  return acting(ctx, admin, async (trx, record) => {
    await lockBooks(trx);
    const before = await lockWorkspace(trx, id);
    const status = changes.status ?? before.status;
    if (status !== before.status) {
      demandSuspendable(before);
      await record(
        id,
        status === 'suspended' ? 'Suspended the workspace' : 'Reinstated the workspace',
      );
    }
    const enabledServices = chooseServices(
      before,
      changes.enabledServices ?? before.enabledServices,
    );
    for (const service of SERVICES_OF_KIND[before.kind]) {
      const isOn = enabledServices.includes(service);
      if (isOn !== before.enabledServices.includes(service)) {
        await record(id, `Turned ${isOn ? 'on' : 'off'} the ${service} service`);
      }
    }
    await trx
      .updateTable('workspaces')
      .set({ status, enabledServices })
      .where('id', '=', id)
      .execute();
    return readWorkspace(ctx, id, trx);
  });
}
