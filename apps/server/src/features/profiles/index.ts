import { routes } from '@alumni/contract';
import { eq } from 'drizzle-orm';
import type { Feature } from '../../feature';
import { announceChange } from '../../platform/work';
import { relationTo } from '../requests/relation';
import { announceToPartners } from '../threads/membership';
import { saveProfile } from './saving';
import { profiles } from './tables';
import { ownProfileOf, personOf, shownBio, textOf } from './view';
import { findVisibleProfile } from './visibility';

export const people: Feature = {
  routes(api, { files }) {
    api.write(routes.saveProfile, async (work, { caller, body }) =>
      ownProfileOf(await saveProfile(work, files, caller.id, body)),
    );

    api.handle(routes.getPerson, async (reading, { caller, params }) => {
      const profile = await findVisibleProfile(reading, caller.id, params.id);
      return {
        ...personOf(profile),
        bio: shownBio(profile),
        relation: await relationTo(reading, caller, profile),
      };
    });
  },

  reportables: {
    user: {
      // Anyone may be reported, since the reporter may have blocked them first.
      async find({ db }, id) {
        const [profile] = await db.select().from(profiles).where(eq(profiles.userId, id));
        return profile && { authorId: id, text: textOf(profile) };
      },
      async setRemoved(work, id, textRemoved) {
        await work.db.update(profiles).set({ textRemoved }).where(eq(profiles.userId, id));
        announceChange(work, [id], 'account');
        announceChange(work, 'everyone', 'people');
        await announceToPartners(work, id);
      },
    },
  },
};
