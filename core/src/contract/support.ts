export const supportEndpoints = {};
