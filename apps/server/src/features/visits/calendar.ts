import { ApiError, PLACE_TYPE_NAMES, type Visit, VISIT_PURPOSE } from '@alumni/contract';
import { eq } from 'drizzle-orm';
import { createEvent } from 'ics';
import type { Download } from '../../http/api';
import { found } from '../../platform/database/queries';
import type { Reading } from '../../platform/work';
import { profiles } from '../profiles/tables';
import { shownName } from '../profiles/view';

export async function calendarFileOf({ db }: Reading, visit: Visit, userId: string): Promise<Download> {
  if (visit.state !== 'accepted')
    throw new ApiError('wrong_state', { message: 'Only an accepted visit can be added to a calendar.' });
  const other = found(
    await db
      .select()
      .from(profiles)
      .where(eq(profiles.userId, visit.studentId === userId ? visit.workerId : visit.studentId)),
  );
  const { error, value } = createEvent({
    productId: 'alumni-match',
    uid: `${visit.id}@alumni-match`,
    title: `Visit with ${shownName(other)}`,
    description: `${VISIT_PURPOSE}. No alcohol, and no private rooms.`,
    location: `${visit.placeName} (${PLACE_TYPE_NAMES[visit.placeType]})`,
    start: Date.parse(visit.start),
    end: Date.parse(visit.end),
    startInputType: 'utc',
    endInputType: 'utc',
    status: 'CONFIRMED',
  });
  if (!value) throw error;
  return { name: 'visit.ics', mediaType: 'text/calendar; charset=utf-8', content: value };
}
