export { ReportsScreen as default } from '@/components/moderation/reports-screen';
