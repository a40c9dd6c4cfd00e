export { listHistory } from './history';
