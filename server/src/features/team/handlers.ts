import type { teamEndpoints } from '@ppc/core/contract/team';
import type { Handlers } from '../../handler';

export const teamHandlers: Handlers<typeof teamEndpoints> = {};
