import type { installationEndpoints } from '@ppc/core/contract/installation';
import { sql } from 'kysely';
import type { Handlers } from '../../handler';
import { openApiDocument } from './openApi';

export const installationHandlers: Handlers<typeof installationEndpoints> = {
  async getHealth({ db }) {
    await sql`select 1`.execute(db);
    return { status: 'ok' };
  },

  getOpenApi: openApiDocument,

  async getInstallation({ db, settings, mailer, standIn }) {
    const platform = await db
      .selectFrom('workspaces')
      .select('id')
      .where('kind', '=', 'platform')
      .executeTakeFirst();
    return {
      needsSetup: !platform,
      magicLinks: mailer !== null,
      currency: settings.currency,
      standIn,
    };
  },
};
