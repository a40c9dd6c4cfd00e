export { SuspendedScreen as default } from '@/components/sign-in/suspended-screen';
