export { MemberRecordScreen as default } from '@/components/review/member-record-screen';
