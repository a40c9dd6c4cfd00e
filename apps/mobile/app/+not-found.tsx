export { MissingPageScreen as default } from '@/components/root/not-found-screen';
