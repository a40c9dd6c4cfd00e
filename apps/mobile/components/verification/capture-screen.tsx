export { CaptureSteps as CaptureScreen } from './capture-steps';
