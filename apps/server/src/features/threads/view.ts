import type { Message } from '@alumni/contract';
import type { Db } from '../../platform/database/types';
import { isAnyOf } from '../../platform/database/queries';
import { attachmentOf } from '../attachments/storage';
import { files } from '../attachments/tables';
import { entrySheets } from '../entry-sheets/tables';
import { visits } from '../visits/tables';
import { loadVisits } from '../visits/view';
import type { MessageRow } from './tables';

async function lookUp<Row extends { id: string }>(
  ids: (string | null)[],
  load: (ids: string[]) => Promise<Row[]>,
): Promise<Map<string | null, Row>> {
  const wanted = ids.filter((id) => id !== null);
  return new Map((wanted.length > 0 ? await load(wanted) : []).map((row) => [row.id, row]));
}

/** The only form in which messages reach users. Plain text costs no further query. */
export async function viewMessages(db: Db, rows: MessageRow[]): Promise<Message[]> {
  const shown = rows.map((row) =>
    row.removed ? { ...row, text: '', attachmentId: null, visitId: null, entrySheetId: null } : row,
  );
  const fileById = await lookUp(
    shown.map((row) => row.attachmentId),
    (ids) => db.select().from(files).where(isAnyOf(files.id, ids)),
  );
  const visitById = await lookUp(
    shown.map((row) => row.visitId),
    (ids) => loadVisits(db, isAnyOf(visits.id, ids)),
  );
  const sheetById = await lookUp(
    shown.map((row) => row.entrySheetId),
    (ids) =>
      db
        .select({ id: entrySheets.id, state: entrySheets.state })
        .from(entrySheets)
        .where(isAnyOf(entrySheets.id, ids)),
  );

  return shown.map(({ id, threadId, senderId, clientId, kind, text, removed, ...row }) => {
    const file = fileById.get(row.attachmentId);
    const attachment = file ? attachmentOf(file) : null;
    return {
      id,
      threadId,
      senderId,
      clientId,
      kind,
      text,
      removed,
      attachment,
      attachmentUrl: attachment?.url ?? null,
      visit: visitById.get(row.visitId) ?? null,
      entrySheet: sheetById.get(row.entrySheetId) ?? null,
      sentAt: row.sentAt.toISOString(),
      changedAt: row.changedAt.toISOString(),
      withdrawn: senderId === null && kind !== 'notice',
    };
  });
}
