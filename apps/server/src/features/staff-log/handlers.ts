export { listReviewers } from './reviewers';
