import type { supportEndpoints } from '@ppc/core/contract/support';
import type { Handlers } from '../../handler';

export const supportHandlers: Handlers<typeof supportEndpoints> = {};
