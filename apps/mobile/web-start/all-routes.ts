import i18next from 'i18next';
import { en } from '@/locales/en';

i18next.addResourceBundle('en', 'translation', en);

export const allRoutes = require.context('../app', true, /\.tsx$/);
