export const disputesSql = ``;

export interface DisputeTables {}
