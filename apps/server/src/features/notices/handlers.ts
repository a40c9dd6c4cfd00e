export { dismissNotices, readNotices } from './marking';
export { listNotices } from './reading';
