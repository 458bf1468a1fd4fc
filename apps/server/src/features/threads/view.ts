import type { Message } from '@alumni/contract';
import type { Db } from '../../platform/database/types';
import { isAnyOf } from '../../platform/database/queries';
import { attachmentOf } from '../attachments/storage';
import { files } from '../attachments/tables';
import { entrySheets } from '../entry-sheets/tables';
import { visits } from '../visits/tables';
import { loadVisits } from '../visits/view';
import { type MessageRow, messages } from './tables';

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

  return shown.map((row) => {
    const file = fileById.get(row.attachmentId);
    const attachment = file ? attachmentOf(file) : null;
    const sentAt = row.sentAt.toISOString();
    return {
      id: row.id,
      threadId: row.threadId,
      senderId: row.senderId,
      clientId: row.clientId,
      kind: row.kind,
      text: row.text,
      removed: row.removed,
      attachment,
      attachmentUrl: attachment?.url ?? null,
      visit: visitById.get(row.visitId) ?? null,
      entrySheet: sheetById.get(row.entrySheetId) ?? null,
      sentAt,
      changedAt: row.changedAt === row.sentAt ? sentAt : row.changedAt.toISOString(),
      withdrawn: row.senderId === null && row.kind !== 'notice',
    };
  });
}

export async function viewMessagesById(db: Db, ids: string[]): Promise<Message[]> {
  return viewMessages(db, await db.select().from(messages).where(isAnyOf(messages.id, ids)));
}
