import type { switchEndpoints } from '@ppc/core/contract/switch';
import type { Handlers } from '../../handler';

export const switchHandlers: Handlers<typeof switchEndpoints> = {};
