export { AdminBillingScreen as default } from '@/components/adminBilling/AdminBillingScreen';
