const UNITED_STATES = `AL Alabama,AK Alaska,AZ Arizona,AR Arkansas,CA California,CO Colorado,
  CT Connecticut,DE Delaware,DC District of Columbia,FL Florida,GA Georgia,HI Hawaii,ID Idaho,
  IL Illinois,IN Indiana,IA Iowa,KS Kansas,KY Kentucky,LA Louisiana,ME Maine,MD Maryland,
  MA Massachusetts,MI Michigan,MN Minnesota,MS Mississippi,MO Missouri,MT Montana,NE Nebraska,
  NV Nevada,NH New Hampshire,NJ New Jersey,NM New Mexico,NY New York,NC North Carolina,
  ND North Dakota,OH Ohio,OK Oklahoma,OR Oregon,PA Pennsylvania,RI Rhode Island,SC South Carolina,
  SD South Dakota,TN Tennessee,TX Texas,UT Utah,VT Vermont,VA Virginia,WA Washington,
  WV West Virginia,WI Wisconsin,WY Wyoming`;
const CANADA = `AB Alberta,BC British Columbia,MB Manitoba,NB New Brunswick,
  NL Newfoundland and Labrador,NT Northwest Territories,NS Nova Scotia,NU Nunavut,ON Ontario,
  PE Prince Edward Island,QC Quebec,SK Saskatchewan,YT Yukon`;

function subdivisions(country: string, list: string): [string, string][] {
  return list.split(/,\s*/).map((entry) => [`${country}-${entry.slice(0, 2)}`, entry.slice(3)]);
}

/** The regions that a caller's number can be traced to within its country. */
export const SUBDIVISION_NAMES = new Map([
  ...subdivisions('US', UNITED_STATES),
  ...subdivisions('CA', CANADA),
]);

const US_OUTLYING_AREA = /^US-(AS|GU|MP|PR|UM|VI)$/;
const ALSO_A_COUNTRY =
  /^(A[LRZ]|C[AO]|DE|GA|I[DLN]|KY|LA|M[ADENOST]|N[CELU]|P[AE]|S[CDK]|TN|VA|YT)$/;

/** `TX` for `US-TX`, or `US-XT`: well formed, but no caller would ever be inside it. */
export function isMistypedRegion(code: string): boolean {
  if (/^(US|CA)-/.test(code)) return !SUBDIVISION_NAMES.has(code) && !US_OUTLYING_AREA.test(code);
  const isSubdivision = SUBDIVISION_NAMES.has(`US-${code}`) || SUBDIVISION_NAMES.has(`CA-${code}`);
  return isSubdivision && !ALSO_A_COUNTRY.test(code);
}

const COUNTRY_NAMES: Partial<Record<string, string>> = { US: 'United States', CA: 'Canada' };

export function regionName(code: string): string {
  return SUBDIVISION_NAMES.get(code) ?? COUNTRY_NAMES[code] ?? code;
}

/** What a bid can narrow itself to: a country's states where they are known, else the code. */
export function narrowerRegions(geo: readonly string[]): string[] {
  const regions = geo.flatMap((code) => {
    const inside = [...SUBDIVISION_NAMES.keys()].filter((part) => part.startsWith(`${code}-`));
    return inside.length > 0 ? inside : [code];
  });
  return [...new Set(regions)];
}

/** "Anywhere", "United States", or "TX, FL, OH and 9 more". */
export function summarizeRegions(geo: readonly string[]): string {
  const [only] = geo;
  if (only === undefined) return 'Anywhere';
  if (geo.length === 1) return regionName(only);
  const named = geo
    .slice(0, geo.length > 4 ? 3 : 4)
    .map((code) => (SUBDIVISION_NAMES.has(code) ? code.slice(3) : regionName(code)));
  const unnamed = geo.length - named.length;
  return named.join(', ') + (unnamed > 0 ? ` and ${unnamed} more` : '');
}
