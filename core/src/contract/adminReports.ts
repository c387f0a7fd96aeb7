export const adminReportsEndpoints = {};
