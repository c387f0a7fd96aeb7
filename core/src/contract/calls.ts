export const callsEndpoints = {};
