export { PayoutsScreen as default } from '@/components/affiliates/PayoutsScreen';
