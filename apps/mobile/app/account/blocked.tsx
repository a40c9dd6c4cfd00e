export { BlockedScreen as default } from '@/components/people/blocked-screen';
