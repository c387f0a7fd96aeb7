import type { invoicesEndpoints } from '@ppc/core/contract/invoices';
import type { Handlers } from '../../handler';

export const invoicesHandlers: Handlers<typeof invoicesEndpoints> = {};
