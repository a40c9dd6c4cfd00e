export { HistoryScreen as default } from '@/components/review/history-screen';
