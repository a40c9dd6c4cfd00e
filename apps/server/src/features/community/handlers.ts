export { createComment, listComments } from './comments';
export { createPost, getPost, listPosts } from './posts';
