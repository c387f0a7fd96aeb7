import type { callsEndpoints } from '@ppc/core/contract/calls';
import type { Handlers } from '../../handler';

export const callsHandlers: Handlers<typeof callsEndpoints> = {};
