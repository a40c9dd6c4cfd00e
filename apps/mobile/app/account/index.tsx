export { AccountScreen as default } from '@/components/settings/settings-screen';
