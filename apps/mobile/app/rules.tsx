export { RulesScreen as default } from '@/components/policies/policy-screens';
