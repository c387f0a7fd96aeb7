export { AdminCampaignScreen as default } from '@/components/adminCampaigns/AdminCampaignScreen';
