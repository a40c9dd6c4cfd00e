export { NewPostScreen as default } from '@/components/community/new-post-screen';
