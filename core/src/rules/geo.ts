/** An ISO 3166 country (`US`) or subdivision (`US-TX`). */
export const REGION_CODE = /^[A-Z]{2}(-[A-Z0-9]{1,3})?$/;

/** An empty list is anywhere. A country holds its subdivisions; an unknown region is in no list. */
export function isInside(geo: readonly string[], region: string | null): boolean {
  if (geo.length === 0) return true;
  return region !== null && (geo.includes(region) || geo.includes(region.slice(0, 2)));
}
