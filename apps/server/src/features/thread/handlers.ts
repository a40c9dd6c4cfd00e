export { listMessages } from './thread';
