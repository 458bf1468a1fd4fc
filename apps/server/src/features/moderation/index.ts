import type { Feature } from '../../feature';
import { caseRoutes } from './case-queue';
import { staffRoutes } from './staff';
import { userRoutes } from './user-records';
import { wordListRoutes } from './word-lists';
import { firstModeratorLink, signInRoutes } from './sign-in';
import { verificationRoutes } from './verification-queue';

export const moderation: Feature = {
  routes(api, services) {
    signInRoutes(api, services);
    verificationRoutes(api, services);
    caseRoutes(api, services);
    userRoutes(api, services);
    wordListRoutes(api, services);
    staffRoutes(api, services);
  },
  greeting: firstModeratorLink,
};
