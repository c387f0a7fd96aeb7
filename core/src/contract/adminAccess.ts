export const adminAccessEndpoints = {};
