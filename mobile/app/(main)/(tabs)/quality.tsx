export { QualityScreen as default } from '@/components/adminCalls/QualityScreen';
