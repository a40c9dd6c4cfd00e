export { ProfileEditorScreen as default } from '@/components/profile/profile-editor-screen';
