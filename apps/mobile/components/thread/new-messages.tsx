export { UnreadLink as NewMessages } from './unread-link';
