export const campaignsEndpoints = {};
