export { setReadMark } from './read-marks';
export { listMessages } from './thread';
