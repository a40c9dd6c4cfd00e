export { HangScreen as default } from '@/components/hangs/detail/hang-screen';
