export { ShownWritingsScreen as default } from '@/components/people/shown-writings-screen';
