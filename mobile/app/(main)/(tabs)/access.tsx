export { AccessScreen as default } from '@/components/adminAccess/AccessScreen';
