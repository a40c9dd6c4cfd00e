export { clearPresence, reportPresence } from './reports';
