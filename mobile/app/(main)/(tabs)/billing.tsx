export { PartnerBillingScreen as default } from '@/components/partners/PartnerBillingScreen';
