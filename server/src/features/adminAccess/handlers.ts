import type { adminAccessEndpoints } from '@ppc/core/contract/adminAccess';
import type { Handlers } from '../../handler';

export const adminAccessHandlers: Handlers<typeof adminAccessEndpoints> = {};
