export { endOtherSessions } from './other-sessions';
export { signOut } from './sessions';
export { finishSignIn, startSignIn } from './sign-in';
