import type { Feature } from '../../feature';
import { firstModeratorLink, signInRoutes } from './sign-in';
import { verificationRoutes } from './verification-queue';

export const moderation: Feature = {
  routes(api, services) {
    signInRoutes(api, services);
    verificationRoutes(api, services);
  },
  greeting: firstModeratorLink,
};
