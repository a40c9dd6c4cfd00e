export { listMessages, markThreadRead } from './thread';
