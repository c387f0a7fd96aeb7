import type { adminCallsEndpoints } from '@ppc/core/contract/adminCalls';
import type { Handlers } from '../../handler';

export const adminCallsHandlers: Handlers<typeof adminCallsEndpoints> = {};
