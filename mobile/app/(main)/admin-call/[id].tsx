export { AdminCallScreen as default } from '@/components/adminCalls/AdminCallScreen';
