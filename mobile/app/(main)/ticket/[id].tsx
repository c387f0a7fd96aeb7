export { TicketScreen as default } from '@/components/support/TicketScreen';
