export { DeletionScreen as default } from '@/components/settings/deletion-screen';
