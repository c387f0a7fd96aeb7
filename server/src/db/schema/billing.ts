export const billingSql = ``;

export interface BillingTables {}
