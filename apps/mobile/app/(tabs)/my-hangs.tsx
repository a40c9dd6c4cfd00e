export { MyHangsScreen as default } from '@/components/hangs/my-hangs-screen';
