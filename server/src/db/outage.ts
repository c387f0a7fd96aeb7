// SQLSTATE classes 08 (connection), 53 (resources), 57 (shutdown) and 58 (I/O), and socket errors.
const OUTAGE_CODE = /^(08|53|57|58)[0-9A-Z]{3}$|^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT)$/;
// node-postgres gives these no code.
const OUTAGE_MESSAGE =
  /Connection terminated|not queryable|timeout exceeded when trying to connect/;

/** Whether a request failed for want of a working database, and is worth sending again. */
export function isDatabaseOutage(error: Error & { code?: string }): boolean {
  return OUTAGE_CODE.test(error.code ?? '') || OUTAGE_MESSAGE.test(error.message);
}
