export { getService } from './details';
export { getHealth } from './health';
