import type { authEndpoints } from '@ppc/core/contract/auth';
import type { Handlers } from '../../handler';

export const authHandlers: Handlers<typeof authEndpoints> = {};
