export { ProfileSetupScreen as default } from '@/components/profile/profile-setup-screen';
