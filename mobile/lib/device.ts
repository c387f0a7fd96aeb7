/** Where the device believes it is, to prefill a form. */
export function devicePlace(): { country: string; timeZone: string } {
  const { locale, timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return { country: /-([A-Z]{2})\b/.exec(locale)?.[1] ?? 'US', timeZone };
}
