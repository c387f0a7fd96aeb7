export { OverviewScreen as default } from '@/components/adminOverview/OverviewScreen';
