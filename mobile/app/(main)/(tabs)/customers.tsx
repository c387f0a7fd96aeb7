export { CustomersScreen as default } from '@/components/partners/CustomersScreen';
