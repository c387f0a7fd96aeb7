export function formatRate(rateBps: number): string {
  return `${rateBps / 100}%`;
}
