export { EditHangScreen as default } from '@/components/hangs/edit/edit-hang-screen';
