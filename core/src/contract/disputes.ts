export const disputesEndpoints = {};
