import {
  type Industry,
  id,
  type Match,
  matchKey,
  type MatchReason,
  type Page,
  type Role,
  type SearchQuery,
} from '@alumni/contract';
import {
  and,
  arrayContains,
  arrayOverlaps,
  desc,
  eq,
  getTableColumns,
  gt,
  gte,
  inArray,
  ne,
  not,
  type SQL,
  sql,
} from 'drizzle-orm';
import { z } from 'zod';
import { holds } from '../../platform/database/endings';
import { readCursor, toPage } from '../../platform/paging';
import type { Reading } from '../../platform/work';
import { rankOf } from '../profiles/reputation';
import { type ProfileRow, profiles } from '../profiles/tables';
import { personOf } from '../profiles/view';
import { hasBlocked, isSuspended } from '../safety/standing';
import { industryTerm, pairTerms, TEXT_FILTERS, type TextFilter } from './keys';

/** Best match first. Within a tier the stored rank decides, so an index gives each one in order. */
const TIERS = [
  { industry: true, university: true },
  { industry: true, university: false },
  { industry: false, university: true },
  { industry: false, university: false },
] as const;
type Tier = (typeof TIERS)[number];

const HIGH_RATING = 4;

const smallNumber = z
  .string()
  .regex(/^-?\d{1,6}$/)
  .transform(Number);
const position = z.tuple([smallNumber, smallNumber, id]);

// A card shows neither, and they are most of a row.
const CARD_COLUMNS = {
  ...getTableColumns(profiles),
  bio: sql<string>`''`,
  searchTerms: sql<string[]>`'{}'::text[]`,
};

/** Beside text, industries are matched by their terms, so that one index narrows by both. */
function inIndustries(role: Role, query: SearchQuery, industries: Industry[]): SQL {
  if (industries.length === 0) return sql`false`;
  return role === 'worker' && !TEXT_FILTERS.some((field) => query[field])
    ? inArray(profiles.industry, industries)
    : arrayOverlaps(profiles.searchTerms, industries.map(industryTerm));
}

function keysOf(query: SearchQuery): { field: TextFilter; key: string }[] {
  return TEXT_FILTERS.map((field) => ({ field, key: matchKey(query[field] ?? '') })).filter(({ key }) => key);
}

/** Implied by a high rating, however few its reviews, and it lets the indexes on rank skip everyone below. */
function rankFloor({ minRating = 0, repliesFast = false }: SearchQuery): SQL | undefined {
  return minRating >= HIGH_RATING ? gte(profiles.rank, rankOf(minRating - 0.05, 1, repliesFast)) : undefined;
}

/**
 * For checks that most rows pass once the indexes have chosen them. Seen one by one, they would make the planner
 * expect a hundredth of the matches, and sort them all instead of walking an index until the page is full.
 */
function confirming(...checks: (SQL | undefined)[]): SQL | undefined {
  const all = and(...checks);
  return all && sql`coalesce(${all}, false)`;
}

function filtersOf(query: SearchQuery, role: Role): SQL | undefined {
  const { industry, joinYear, minRating, repliesFast } = query;
  const keys = keysOf(query);
  const terms = keys.flatMap(({ field, key }) => pairTerms(field, key));
  return and(
    eq(profiles.role, role),
    industry && inIndustries(role, query, [industry]),
    // Given both, the planner would read every entry of two indexes to intersect them.
    terms.length > 0 ? arrayContains(profiles.searchTerms, terms) : rankFloor(query),
    joinYear ? eq(profiles.joinYear, joinYear) : undefined,
    repliesFast ? eq(profiles.repliesFast, true) : undefined,
    confirming(
      role === 'worker' ? eq(profiles.verifyStatus, 'approved') : undefined,
      // The pairs narrow by index, but do not show that they stand together.
      ...keys.map(({ field, key }) => holds(profiles[`${field}Key`], key)),
      // Compared as the card shows it, where 3.95 is 4.0.
      minRating
        ? and(
            gt(profiles.reviewCount, 0),
            sql`${profiles.starSum} * 20 >= ${profiles.reviewCount} * ${minRating * 20 - 1}`,
          )
        : undefined,
    ),
  );
}

function matchOf(profile: ProfileRow, tier: Tier): Match {
  const person = personOf(profile);
  const claims: [MatchReason, boolean][] = [
    ['wished_industry', tier.industry],
    ['same_university', tier.university],
    ['highly_rated', (person.rating.average ?? 0) >= HIGH_RATING],
    ['replies_fast', person.repliesFast],
  ];
  const reasons = claims.filter(([, held]) => held).map(([reason]) => reason);
  return { ...person, reasons: reasons.length > 0 ? reasons : ['other_field'] };
}

export async function findMatches(
  { db, now }: Reading,
  viewer: ProfileRow,
  query: SearchQuery,
): Promise<Page<Match>> {
  const role = query.role ?? (viewer.role === 'student' ? 'worker' : 'student');
  const wishes = viewer.industry ? [viewer.industry] : viewer.industries;
  const wished = inIndustries(role, query, wishes);
  // Filters can rule tiers out: a worker has one industry, and the viewer's university may not be the one sought.
  const isEmpty = (tier: Tier): boolean =>
    (role === 'worker' &&
      query.industry !== undefined &&
      tier.industry !== wishes.includes(query.industry)) ||
    (tier.university && !viewer.universityKey.includes(matchKey(query.university ?? '')));
  const sameUniversity = eq(profiles.universityKey, viewer.universityKey);
  const candidates = and(
    filtersOf(query, role),
    ne(profiles.userId, viewer.userId),
    not(isSuspended(profiles.userId, now)),
    // Apart, or the planner guesses that blocks hide three people in four.
    not(hasBlocked(profiles.userId, viewer.userId)),
    not(hasBlocked(viewer.userId, profiles.userId)),
  );
  const after = readCursor(position, query.cursor);

  const rows: { index: number; tier: Tier; profile: ProfileRow }[] = [];
  for (const [index, tier] of TIERS.entries()) {
    if (index < (after?.[0] ?? 0) || rows.length > query.limit || isEmpty(tier)) continue;
    const inTier = await db
      .select(CARD_COLUMNS)
      .from(profiles)
      .where(
        and(
          candidates,
          tier.industry ? wished : not(wished),
          tier.university ? sameUniversity : not(sameUniversity),
          after?.[0] === index
            ? sql`(${profiles.rank}, ${profiles.userId}) < (${after[1]}::int, ${after[2]}::uuid)`
            : undefined,
        ),
      )
      .orderBy(desc(profiles.rank), desc(profiles.userId))
      .limit(query.limit + 1 - rows.length);
    rows.push(...inTier.map((profile) => ({ index, tier, profile })));
  }
  return toPage(
    rows,
    query.limit,
    ({ index, profile }) => [index, profile.rank, profile.userId],
    ({ profile, tier }) => matchOf(profile, tier),
  );
}
