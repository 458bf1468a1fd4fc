import type { Feature } from '../../feature';
import { decisionRoutes } from './case-decisions';
import { caseRoutes } from './case-queue';
import { logRoutes } from './log';
import { firstModeratorLink, signInRoutes } from './sign-in';
import { staffRoutes } from './staff';
import { userRoutes } from './user-records';
import { verificationRoutes } from './verification-queue';
import { wordListRoutes } from './word-lists';

export const moderation: Feature = {
  routes(api, services) {
    signInRoutes(api, services);
    verificationRoutes(api, services);
    caseRoutes(api, services);
    decisionRoutes(api, services);
    userRoutes(api, services);
    wordListRoutes(api, services);
    staffRoutes(api, services);
    logRoutes(api);
  },
  greeting: firstModeratorLink,
};
