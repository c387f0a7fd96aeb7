export { ReferralsScreen as default } from '@/components/affiliates/ReferralsScreen';
