import { randomUUID } from 'node:crypto';
import { routes } from '@alumni/contract';
import type { Feature } from '../../feature';
import { DONE } from '../../http/api';
import { countRefusal, forgetOldRefusals } from './refusals';

export const screening: Feature = {
  routes(api, { wordList }) {
    api.handle(routes.getRefuseList, async (_, { query }) => {
      const { version, entries } = (await wordList.current()).refuseList;
      return { version, entries: query.version === version ? null : entries };
    });

    api.write(routes.noteRefusal, async (work, { caller, body }) => {
      await countRefusal(work, caller.id, body.rule, body.clientId ?? randomUUID());
      return DONE;
    });
  },

  jobs: [
    { name: 'forget old refusals', every: 'minute', run: ({ transact }) => transact(forgetOldRefusals) },
  ],
};
