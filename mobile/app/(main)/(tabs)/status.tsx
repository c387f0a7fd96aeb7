export { StatusScreen as default } from '@/components/applications/StatusScreen';
