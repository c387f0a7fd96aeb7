export { ReceivingScreen as default } from '@/components/destinations/ReceivingScreen';
