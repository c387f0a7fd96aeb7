export const applicationsEndpoints = {};
