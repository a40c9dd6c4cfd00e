export { deleteAccount } from './deletion';
export { exportData } from './export';
