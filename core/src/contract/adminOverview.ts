export const adminOverviewEndpoints = {};
