export const adminBillingEndpoints = {};
