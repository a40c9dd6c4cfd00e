export { AboutScreen as default } from '@/components/settings/about-screen';
