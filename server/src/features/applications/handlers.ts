import type { applicationsEndpoints } from '@ppc/core/contract/applications';
import type { Handlers } from '../../handler';
import { lockBooks } from '../../ledger/wallets';
import { notFound, refused } from '../../refusal';
import { recordReferral } from '../affiliates/referrals';
import { addMember, createWorkspace } from '../workspace/create';
import { demandCountry } from '../workspace/places';
import { fileApplication } from './file';
import { presentApplication } from './present';

export const applicationsHandlers: Handlers<typeof applicationsEndpoints> = {
  submitApplication: ({ db, clock }, { caller: { userId }, body }) =>
    db.transaction().execute(async (trx) => {
      const nowMs = clock.nowMs();
      const { id: workspaceId } = await createWorkspace(trx, {
        kind: body.kind,
        name: body.legalName,
        country: body.country,
        status: 'pending_review',
        timeZone: body.timeZone ?? 'UTC',
        createdAtMs: nowMs,
      });
      await addMember(trx, { workspaceId, userId, role: 'owner', createdAtMs: nowMs });
      const code = body.referralCode;
      if (code) await recordReferral(trx, { code, workspaceId, applicantUserId: userId, nowMs });
      return presentApplication(await fileApplication(trx, { ...body, workspaceId }, nowMs));
    }),

  async listApplications({ db }, { caller }) {
    const rows = await db
      .selectFrom('applications')
      .selectAll()
      .where('workspaceId', '=', caller.workspace.id)
      .execute();
    return { items: rows.map(presentApplication), nextCursor: null };
  },

  resubmitApplication: ({ db, clock }, { caller: { workspace }, params, body }) =>
    db.transaction().execute(async (trx) => {
      await lockBooks(trx);
      const earlier = await trx
        .selectFrom('applications')
        .selectAll()
        .where('id', '=', params.id)
        .where('workspaceId', '=', workspace.id)
        .executeTakeFirstOrThrow(notFound);
      if (earlier.decision !== 'info_requested') {
        throw refused(
          'not_editable',
          'An application can be changed only when an admin asks for more.',
        );
      }
      const { country, timeZone, legalName } = body;
      if (country) demandCountry(country);
      await trx
        .updateTable('workspaces')
        .set({ status: 'pending_review', name: legalName, country, timeZone })
        .where('id', '=', workspace.id)
        .execute();
      return presentApplication(await fileApplication(trx, { ...earlier, ...body }, clock.nowMs()));
    }),
};
