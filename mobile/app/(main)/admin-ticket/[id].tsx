export { AdminTicketScreen as default } from '@/components/support/AdminTicketScreen';
