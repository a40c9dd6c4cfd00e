export { WelcomeScreen as default } from '@/components/sign-in/welcome-screen';
