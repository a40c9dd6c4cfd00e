export { PostScreen as default } from '@/components/community/post-screen';
