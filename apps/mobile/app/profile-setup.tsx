import { fromMainPart } from '@/components/root/from-main-part';

export default fromMainPart('ProfileSetupScreen');
