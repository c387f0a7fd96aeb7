import { createContext, useContext, useEffect, useId } from 'react';

/** When each query on a screen was last answered; null for one with nothing to show. */
export type DataAges = Record<string, number | null>;

export const ReportAgeContext = createContext<
  ((change: (ages: DataAges) => DataAges) => void) | null
>(null);
export const DataAgesContext = createContext<DataAges>({});

/**
 * Tells the screen's offline notice how old this data is. Returns whether this is the place for
 * the full notice, which a screen shows once, and only when it has nothing else.
 */
export function useReportAge(updatedAtMs: number | null, online: boolean): boolean {
  const id = useId();
  const report = useContext(ReportAgeContext);
  const ages = useContext(DataAgesContext);
  useEffect(() => {
    if (online) return;
    report?.((all) => ({ ...all, [id]: updatedAtMs }));
    return () =>
      report?.((all) => Object.fromEntries(Object.entries(all).filter(([key]) => key !== id)));
  }, [id, online, report, updatedAtMs]);
  const [firstId = id] = Object.keys(ages);
  return firstId === id && Object.values(ages).every((age) => age === null);
}
