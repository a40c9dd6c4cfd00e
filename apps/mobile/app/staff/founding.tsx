export { FoundingScreen as default } from '@/components/moderation/founding-screen';
