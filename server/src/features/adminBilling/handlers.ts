import type { adminBillingEndpoints } from '@ppc/core/contract/adminBilling';
import type { Handlers } from '../../handler';

export const adminBillingHandlers: Handlers<typeof adminBillingEndpoints> = {};
