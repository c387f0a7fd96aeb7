import type { ReplyOf } from '@ppc/core/contract/index';
import { useApiQuery } from './useApiQuery';

const NONE_YET = { countries: [], timeZones: [] };

export function usePlaces(): ReplyOf<'listPlaces'> {
  return useApiQuery('listPlaces', {}, { staleMs: Infinity }).data ?? NONE_YET;
}
