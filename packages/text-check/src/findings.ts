import type { FoldedText, Range } from './text/folded-text';
import type { Finding, Rule, Span } from './types';

/** One thing that is wrong with a text. */
export interface Concern extends Range {
  verdict: 'flag' | 'refuse';
  rule: Rule;
  reason: string;
}

/** When a text breaks several rules alike, the earliest of these is named. */
const GRAVITY: readonly Rule[] = ['sexual', 'slander', 'solicitation', 'personal_info', 'unsafe_meeting'];
const byGravity = (rule: Rule): number => -GRAVITY.indexOf(rule);

export const pass = (): Finding => ({ verdict: 'pass', rule: null, spans: [], reasons: [] });
export const refuses = (concern: Concern): boolean => concern.verdict === 'refuse';

export function concernAt(
  { from, to }: Range,
  verdict: Concern['verdict'],
  rule: Rule,
  reason: string,
): Concern {
  return { from, to, verdict, rule, reason };
}

function merged(spans: Span[]): Span[] {
  const joined: Span[] = [];
  for (const span of spans.sort((a, b) => a[0] - b[0])) {
    const last = joined[joined.length - 1];
    if (last && span[0] <= last[1]) last[1] = Math.max(last[1], span[1]);
    else joined.push(span);
  }
  return joined;
}

/** The severest verdict, under the rule that `weigh` puts first. A flag shows the moderator every concern. */
export function conclude(
  text: FoldedText,
  concerns: Concern[],
  weigh: (rule: Rule) => number = byGravity,
): Finding {
  if (concerns.length === 0) return pass();
  const severest = concerns.some(refuses) ? concerns.filter(refuses) : concerns;
  const { verdict, rule } = severest.reduce((best, next) =>
    weigh(next.rule) > weigh(best.rule) ? next : best,
  );
  const shown = verdict === 'refuse' ? severest.filter((concern) => concern.rule === rule) : severest;
  return {
    verdict,
    rule,
    spans: merged(shown.map((concern) => text.span(concern))),
    reasons: [...new Set(shown.map((concern) => concern.reason))],
  };
}
