import type { walletEndpoints } from '@ppc/core/contract/wallet';
import type { Handlers } from '../../handler';

export const walletHandlers: Handlers<typeof walletEndpoints> = {};
