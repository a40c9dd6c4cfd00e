export { createComment, deleteComment, listComments } from './comments';
export { createPost, deletePost, getPost, listPosts } from './posts';
