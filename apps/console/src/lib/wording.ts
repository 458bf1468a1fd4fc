import { INDUSTRY_NAMES, type OwnProfile, RULE_NAMES, type TargetType } from '@alumni/contract';
import type { CaseSummary } from '@alumni/contract/console';
import type { Tone } from '@alumni/palette';
import type { Rule } from '@alumni/text-check';

export const NO_PROFILE = 'No profile yet';

const TARGET_NAMES: Record<TargetType, string> = {
  user: 'Profile',
  message: 'Message',
  post: 'Post',
  comment: 'Comment',
  review: 'Review',
  offer: 'Offer',
  posting: 'Internship posting',
};

const RULE_TONES: Record<Rule, Tone> = {
  sexual: 'danger',
  unsafe_meeting: 'danger',
  solicitation: 'warning',
  slander: 'warning',
  personal_info: 'info',
};

export const ruleName = (rule: Rule | null): string => (rule ? RULE_NAMES[rule] : 'Other concern');

export const ruleTone = (rule: Rule | null): Tone => (rule ? RULE_TONES[rule] : 'neutral');

export function subjectOf({ refusalsOnly, targetType }: CaseSummary): string {
  return refusalsOnly ? 'Repeated refusals' : TARGET_NAMES[targetType];
}

export function counted(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

export function factsOf({ employment, university, gradYear }: OwnProfile): Record<string, string> {
  return {
    ...(employment && {
      Company: employment.company,
      Job: `${employment.jobType}, since ${employment.joinYear}`,
      Industry: INDUSTRY_NAMES[employment.industry],
    }),
    University: `${university}, ${gradYear}`,
  };
}
