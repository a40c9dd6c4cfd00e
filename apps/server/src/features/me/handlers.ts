export { getMe } from './me';
export { putProfile, restoreProfile } from './profile';
export { setNoticeSwitches } from './notice-switches';
export { setVisibility } from './visibility';
