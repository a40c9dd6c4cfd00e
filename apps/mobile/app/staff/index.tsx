export { ConsoleScreen as default } from '@/components/review/console-screen';
