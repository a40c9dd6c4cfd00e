export { QueueScreen as default } from '@/components/review/queue-screen';
