export { ShownHangScreen as default } from '@/components/people/shown-hang-screen';
