import type { recordingsEndpoints } from '@ppc/core/contract/recordings';
import type { Handlers } from '../../handler';

export const recordingsHandlers: Handlers<typeof recordingsEndpoints> = {};
