export { NoticesScreen as default } from '@/components/notices/notices-screen';
