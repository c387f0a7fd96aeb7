export const invoicesEndpoints = {};
