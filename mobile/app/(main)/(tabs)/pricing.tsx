export { PricingScreen as default } from '@/components/partners/PricingScreen';
