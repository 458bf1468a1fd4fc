import { LIMITS, routes, type Visit } from '@alumni/contract';
import { and, eq, gt } from 'drizzle-orm';
import type { Feature } from '../../feature';
import { DAY, shifted } from '../../platform/clock';
import type { Target } from '../safety/cases';
import { advanceVisit, counterVisit, proposeVisit } from './arranging';
import { calendarFileOf } from './calendar';
import { visits } from './tables';
import { attendedBy, findVisit, loadVisits } from './view';

const LEFT_TO_COMPLETE = 30 * DAY;

const itsCard = ({ messageId }: Visit): Target => ({ type: 'message', id: messageId });

export const visiting: Feature = {
  routes(api, { config: { timeZone } }) {
    api.write(
      routes.proposeVisit,
      (work, { caller, params, body }) =>
        proposeVisit(work, params.id, { proposerId: caller.id, input: body, timeZone }),
      itsCard,
    );
    api.write(
      routes.counterVisit,
      (work, { caller, params, body }) =>
        counterVisit(work, params.id, { proposerId: caller.id, input: body, timeZone }),
      itsCard,
    );
    api.write(routes.acceptVisit, (work, { caller, params }) =>
      advanceVisit(work, params.id, caller.id, 'accepted'),
    );
    api.write(routes.declineVisit, (work, { caller, params }) =>
      advanceVisit(work, params.id, caller.id, 'declined'),
    );
    api.write(routes.cancelVisit, (work, { caller, params }) =>
      advanceVisit(work, params.id, caller.id, 'cancelled'),
    );
    api.write(routes.completeVisit, (work, { caller, params }) =>
      advanceVisit(work, params.id, caller.id, 'completed'),
    );

    api.handle(routes.getVisit, ({ db }, { caller, params }) => findVisit(db, params.id, caller.id));

    api.handle(routes.listUpcomingVisits, async ({ db, now }, { caller }) => ({
      items: await loadVisits(
        db,
        and(
          attendedBy(caller.id),
          eq(visits.state, 'accepted'),
          gt(visits.endsAt, shifted(now, -LEFT_TO_COMPLETE)),
        ),
        LIMITS.maxPageSize,
      ),
    }));

    api.handle(routes.getVisitCalendar, async (reading, { caller, params }) =>
      calendarFileOf(reading, await findVisit(reading.db, params.id, caller.id), caller.id),
    );
  },
};
