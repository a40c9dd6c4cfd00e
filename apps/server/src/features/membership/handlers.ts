export { getFounding, getPlans, setFoundingCap } from './founding';
export { recordPurchase } from './purchases';
