export { signOut } from './sessions';
export { finishSignIn, startSignIn } from './sign-in';
