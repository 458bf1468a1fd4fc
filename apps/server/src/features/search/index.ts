import { ApiError, PREMIUM_FILTERS, routes } from '@alumni/contract';
import type { Feature } from '../../feature';
import { isPremium } from '../premium/points';
import { findMatches } from './matching';

export const search: Feature = {
  routes(api) {
    api.handle(routes.searchPeople, (reading, { caller, query }) => {
      if (PREMIUM_FILTERS.some((filter) => query[filter]) && !isPremium(caller.user, reading.now)) {
        throw new ApiError('premium_required', {
          message: 'Filtering by join year, rating or speed of reply needs Premium.',
        });
      }
      return findMatches(reading, caller.profile, query);
    });
  },
};
