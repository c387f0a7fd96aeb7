import type { destinationsEndpoints } from '@ppc/core/contract/destinations';
import type { Handlers } from '../../handler';

export const destinationsHandlers: Handlers<typeof destinationsEndpoints> = {};
