import { reviewRoutes } from './review';
import { staffLogRoutes } from './staff-log';
import { submissionRoutes } from './submission';

export * from './review';
export * from './staff-log';
export * from './submission';

export const verificationRoutes = { ...submissionRoutes, ...reviewRoutes, ...staffLogRoutes };
