import { configure } from '@testing-library/react-native';
import '@/lib/i18n';

configure({ asyncUtilTimeout: 20_000 });
