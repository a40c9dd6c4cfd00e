export { FeedScreen as default } from '@/components/community/feed-screen';
