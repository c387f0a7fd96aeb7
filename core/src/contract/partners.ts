export const partnersEndpoints = {};
