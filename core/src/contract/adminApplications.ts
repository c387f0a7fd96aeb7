export const adminApplicationsEndpoints = {};
