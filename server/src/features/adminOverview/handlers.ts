import type { adminOverviewEndpoints } from '@ppc/core/contract/adminOverview';
import type { Handlers } from '../../handler';

export const adminOverviewHandlers: Handlers<typeof adminOverviewEndpoints> = {};
