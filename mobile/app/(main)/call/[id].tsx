export { CallDetailScreen as default } from '@/components/callDetail/CallDetailScreen';
