import {
  INDUSTRY_NAMES,
  PREMIUM_FILTERS,
  searchQuery,
  tidy,
  type Role,
  type SearchQuery,
} from '@alumni/contract';

export type Filters = Omit<SearchQuery, 'cursor' | 'limit' | 'role'>;
type FilterName = keyof Filters;

export const filtersSchema = searchQuery.omit({ cursor: true, limit: true, role: true });

const LABELS: { [Name in FilterName]-?: (value: NonNullable<Filters[Name]>) => string } = {
  industry: (industry) => INDUSTRY_NAMES[industry],
  company: (text) => `Company: ${text}`,
  jobType: (text) => `Job type: ${text}`,
  university: (text) => `University: ${text}`,
  joinYear: (year) => `Joined in ${year}`,
  minRating: (stars) => (stars === 5 ? '5 stars' : `${stars}+ stars`),
  repliesFast: () => 'Replies fast',
};

const STUDENT_FILTERS: readonly string[] = ['industry', 'university'] satisfies FilterName[];
const PAID_FILTERS: readonly string[] = PREMIUM_FILTERS;

/** The filter that the search box types into. */
export function typedFilter(role: Role): 'company' | 'university' {
  return role === 'worker' ? 'company' : 'university';
}

/** Drops the filters that are empty, that do not apply to this role, or that need a Premium the user lacks. */
export function filtersInForce(filters: Filters, role: Role, isPremium: boolean): Filters {
  const entries = Object.entries(filters)
    .map(([name, value]) => [name, typeof value === 'string' ? tidy(value) : value] as const)
    .filter(
      ([name, value]) =>
        value &&
        (role === 'worker' || STUDENT_FILTERS.includes(name)) &&
        (isPremium || !PAID_FILTERS.includes(name)),
    );
  return Object.fromEntries(entries);
}

/** Filters as the parameters of an address. Those not in use are named too, so that they leave it. */
export function filtersAsParams(filters: Filters): Record<string, string | undefined> {
  return Object.fromEntries(
    (Object.keys(LABELS) as FilterName[]).map((name) => [name, filters[name]?.toString()]),
  );
}

export function describeFilters(filters: Filters): { name: FilterName; label: string }[] {
  return (Object.keys(filters) as FilterName[]).map((name) => ({
    name,
    label: LABELS[name](filters[name] as never),
  }));
}
