export { clearPresence, reportPresence } from './presence';
