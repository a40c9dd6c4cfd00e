export { DeletionPolicyScreen as default } from '@/components/policies/policy-screens';
