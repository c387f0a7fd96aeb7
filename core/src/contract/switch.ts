export const switchEndpoints = {};
