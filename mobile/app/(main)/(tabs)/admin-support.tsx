export { AdminSupportScreen as default } from '@/components/support/AdminSupportScreen';
