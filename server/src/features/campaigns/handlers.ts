import type { campaignsEndpoints } from '@ppc/core/contract/campaigns';
import type { Handlers } from '../../handler';

export const campaignsHandlers: Handlers<typeof campaignsEndpoints> = {};
