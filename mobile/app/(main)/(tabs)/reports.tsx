export { ReportsScreen as default } from '@/components/adminReports/ReportsScreen';
