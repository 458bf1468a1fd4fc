import type { ScreenedField, TargetType } from '@alumni/contract';
import type { Rule, Span } from '@alumni/text-check';
import { and, eq, sql } from 'drizzle-orm';
import { only } from '../../platform/database/queries';
import type { Work } from '../../platform/work';
import { cases, snapshots } from './tables';

export interface Target {
  type: TargetType;
  id: string;
}

export interface Evidence {
  text: string;
  rule: Rule | null;
  spans: Span[];
  reasons: string[];
}

/** Danger to a person comes before danger to their money or manners. */
const SEVERITY: Record<Rule, number> = {
  sexual: 5,
  unsafe_meeting: 4,
  solicitation: 3,
  slander: 2,
  personal_info: 1,
};
const UNCLASSIFIED_SEVERITY = 3;

/** Adds to the item's open case, opening one if need be, and returns its id. */
export async function addToCase(
  { db, now }: Work,
  target: Target,
  authorId: string,
  source: 'flag' | 'report',
  evidence: Evidence,
): Promise<string> {
  const { rule } = evidence;
  const severity = rule ? SEVERITY[rule] : UNCLASSIFIED_SEVERITY;
  const { caseId } = only(
    await db
      .insert(cases)
      .values({
        targetType: target.type,
        targetId: target.id,
        authorId,
        rule,
        severity,
        flagged: source === 'flag',
        reported: source === 'report',
        openedAt: now,
      })
      .onConflictDoUpdate({
        target: [cases.targetType, cases.targetId],
        targetWhere: sql`${cases.state} = 'open'`,
        set: {
          [source === 'flag' ? 'flagged' : 'reported']: true,
          rule: sql`case when excluded.severity > ${cases.severity} then coalesce(excluded.rule, ${cases.rule}) else coalesce(${cases.rule}, excluded.rule) end`,
          severity: sql`greatest(excluded.severity, ${cases.severity})`,
        },
      })
      .returning({ caseId: cases.id }),
  );
  const alreadyKept = await db.$count(
    snapshots,
    and(eq(snapshots.caseId, caseId), eq(snapshots.text, evidence.text)),
  );
  // Each run of refusals adds a note of its own, though none has any text.
  const isNote = evidence.text === '' && source === 'flag';
  if (isNote || !alreadyKept) await db.insert(snapshots).values({ ...evidence, caseId, takenAt: now });
  return caseId;
}

/** Queues flagged text, unless this same text on this item has been dismissed before. */
export async function fileFlags(
  work: Work,
  target: Target,
  authorId: string,
  flags: ScreenedField[],
): Promise<void> {
  for (const {
    text,
    finding: { rule, spans, reasons },
  } of flags) {
    const dismissed = await work.db
      .select({ id: cases.id })
      .from(cases)
      .innerJoin(snapshots, eq(snapshots.caseId, cases.id))
      .where(and(eq(cases.targetId, target.id), eq(cases.state, 'dismissed'), eq(snapshots.text, text)));
    if (dismissed.length === 0)
      await addToCase(work, target, authorId, 'flag', { text, rule, spans, reasons });
  }
}
