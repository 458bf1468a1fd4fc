import { accountRoutes } from './accounts';
import { entrySheetRoutes } from './entry-sheets';
import { offerRoutes } from './offers';
import { premiumRoutes } from './premium';
import { profileRoutes } from './profiles';
import { requestRoutes } from './requests';
import { safetyRoutes } from './safety';
import { searchRoutes } from './search';
import { threadRoutes } from './threads';
import { timelineRoutes } from './timeline';
import { visitRoutes } from './visits';

/** Every route of the app's API, by name. */
export const routes = {
  ...accountRoutes,
  ...profileRoutes,
  ...searchRoutes,
  ...requestRoutes,
  ...threadRoutes,
  ...visitRoutes,
  ...entrySheetRoutes,
  ...timelineRoutes,
  ...offerRoutes,
  ...premiumRoutes,
  ...safetyRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
