export { CrewScreen as default } from '@/components/home/crew-screen';
