export { MemberTabs as default } from '@/components/navigation/member-tabs';
