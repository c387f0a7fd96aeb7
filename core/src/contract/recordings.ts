export const recordingsEndpoints = {};
