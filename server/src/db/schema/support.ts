export const supportSql = ``;

export interface SupportTables {}
