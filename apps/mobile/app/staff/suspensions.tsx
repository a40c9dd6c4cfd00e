export { SuspensionsScreen as default } from '@/components/moderation/suspensions-screen';
