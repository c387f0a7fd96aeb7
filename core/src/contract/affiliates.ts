export const affiliatesEndpoints = {};
