export { CommissionsScreen as default } from '@/components/affiliates/CommissionsScreen';
