export const adminCampaignsEndpoints = {};
