export { listNotices, readNotices } from './notices';
