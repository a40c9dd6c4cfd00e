export { CreateHangScreen as default } from '@/components/hangs/create/create-hang-screen';
