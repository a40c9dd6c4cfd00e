export { SettingsTab as default } from '@/components/settings/settings-screen';
