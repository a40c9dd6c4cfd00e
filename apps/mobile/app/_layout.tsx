export { CrashScreen as ErrorBoundary } from '@/components/root/crash-screen';
export { Root as default } from '@/components/root/root';
