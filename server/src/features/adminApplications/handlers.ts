import type { adminApplicationsEndpoints } from '@ppc/core/contract/adminApplications';
import type { Handlers } from '../../handler';

export const adminApplicationsHandlers: Handlers<typeof adminApplicationsEndpoints> = {};
