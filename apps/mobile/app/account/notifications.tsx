export { NoticesScreen as default } from '@/components/settings/notices-screen';
