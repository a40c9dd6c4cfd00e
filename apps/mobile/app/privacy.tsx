export { PrivacyPolicyScreen as default } from '@/components/policies/policy-screens';
