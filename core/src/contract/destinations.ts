export const destinationsEndpoints = {};
