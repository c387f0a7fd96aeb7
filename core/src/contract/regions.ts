import { z } from 'zod';
import { REGION_CODE } from '../rules/geo';
import { isMistypedRegion } from '../rules/regions';

const MAX_REGIONS = 500;
const AS_CODES = 'Write regions as codes, such as US, US-TX or CA-ON.';

const regionCode = z
  .string(AS_CODES)
  .trim()
  .toUpperCase()
  .regex(REGION_CODE, AS_CODES)
  .refine((code) => !isMistypedRegion(code), {
    error: ({ input }) => `${String(input).slice(0, 6)} is not a region. ${AS_CODES}`,
  });

/** In a request: ISO 3166 codes in any case, read without repeats. */
export const regionList = z
  .array(regionCode, AS_CODES)
  .max(MAX_REGIONS, `Choose at most ${MAX_REGIONS} regions.`)
  .overwrite((codes) => [...new Set(codes)]);
