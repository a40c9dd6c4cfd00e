export { VerificationScreen as default } from '@/components/verification/verification-screen';
