export { MembershipScreen as default } from '@/components/membership/membership-screen';
