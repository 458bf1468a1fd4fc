import { and, eq, inArray } from 'drizzle-orm';
import type { FileStore } from '../../platform/file-store';
import type { Work } from '../../platform/work';
import { deleteFiles } from '../attachments/storage';
import { files } from '../attachments/tables';
import { messages } from '../threads/tables';
import { changeMessages } from '../threads/writing';
import { entrySheets } from './tables';

/** A worker sent each correction, but it holds the student's own words and details, so it leaves with the student. */
export async function eraseCorrections(work: Work, store: FileStore, studentId: string): Promise<void> {
  const { db } = work;
  const sheets = db
    .select({ id: entrySheets.id })
    .from(entrySheets)
    .where(eq(entrySheets.studentId, studentId));
  const corrections = and(eq(messages.kind, 'correction'), inArray(messages.entrySheetId, sheets));
  const annotated = db.select({ id: messages.attachmentId }).from(messages).where(corrections);
  await deleteFiles(work, store, inArray(files.id, annotated));
  await changeMessages(work, corrections, {
    kind: 'notice',
    text: 'This correction is no longer available',
    entrySheetId: null,
  });
}
