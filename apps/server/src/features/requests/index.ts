import { routes } from '@alumni/contract';
import type { Feature } from '../../feature';
import { answerRequest, expireRequests } from './answering';
import { listRequests } from './listing';
import { allowanceOf, sendRequest } from './sending';

export const requests: Feature = {
  routes(api, { config: { timeZone } }) {
    api.write(routes.sendRequest, (work, { caller, body }) => sendRequest(work, caller, body, timeZone));
    api.handle(routes.listRequests, (reading, { caller, query }) => listRequests(reading, caller, query));
    api.handle(routes.getRequestAllowance, (reading, { caller }) =>
      allowanceOf(reading, caller.id, timeZone),
    );
    api.write(routes.acceptRequest, (work, { caller, params }) =>
      answerRequest(work, caller, params.id, 'accepted'),
    );
    api.write(routes.declineRequest, (work, { caller, params }) =>
      answerRequest(work, caller, params.id, 'declined'),
    );
    api.write(routes.withdrawRequest, (work, { caller, params }) =>
      answerRequest(work, caller, params.id, 'withdrawn'),
    );
  },

  jobs: [{ name: 'expire requests', every: 'minute', run: ({ transact }) => transact(expireRequests) }],
};
