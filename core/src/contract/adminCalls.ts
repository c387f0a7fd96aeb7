export const adminCallsEndpoints = {};
