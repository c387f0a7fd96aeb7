import type { disputesEndpoints } from '@ppc/core/contract/disputes';
import type { Handlers } from '../../handler';

export const disputesHandlers: Handlers<typeof disputesEndpoints> = {};
