import type { partnersEndpoints } from '@ppc/core/contract/partners';
import type { Handlers } from '../../handler';

export const partnersHandlers: Handlers<typeof partnersEndpoints> = {};
