import type { affiliatesEndpoints } from '@ppc/core/contract/affiliates';
import type { Handlers } from '../../handler';

export const affiliatesHandlers: Handlers<typeof affiliatesEndpoints> = {};
