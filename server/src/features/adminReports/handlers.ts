import type { adminReportsEndpoints } from '@ppc/core/contract/adminReports';
import type { Handlers } from '../../handler';

export const adminReportsHandlers: Handlers<typeof adminReportsEndpoints> = {};
