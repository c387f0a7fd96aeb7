import type { applicationsEndpoints } from '@ppc/core/contract/applications';
import type { Handlers } from '../../handler';

export const applicationsHandlers: Handlers<typeof applicationsEndpoints> = {};
