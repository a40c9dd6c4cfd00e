export { SafetyGuide as default } from '@/components/safety/safety-guide';
