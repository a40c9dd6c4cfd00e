export { NoticeSwitchesScreen as default } from '@/components/notices/switches-screen';
