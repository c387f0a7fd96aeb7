export { ApplicationsScreen as default } from '@/components/adminApplications/ApplicationsScreen';
