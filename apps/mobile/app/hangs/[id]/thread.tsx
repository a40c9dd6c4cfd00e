export { ThreadScreen as default } from '@/components/thread/thread-screen';
