export { ShownHangsScreen as default } from '@/components/people/shown-hangs-screen';
