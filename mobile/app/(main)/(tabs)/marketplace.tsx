export { MarketplaceScreen as default } from '@/components/adminCampaigns/MarketplaceScreen';
