export { markThreadRead } from './read-marks';
export { listMessages } from './thread';
