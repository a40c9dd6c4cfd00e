export { ReverifyScreen as default } from '@/components/verification/reverify-screen';
