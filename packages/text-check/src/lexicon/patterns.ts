import type { Rule } from '../types';
import type { Cue } from './cues';

export interface Pattern {
  rule: Rule;
  reason: string;
  /** The rarest of its cues, from which the others are sought. */
  anchor: Cue;
  /** One cue from each of these must be in the anchor's sentence. */
  near?: Cue[][];
  /** Seeks them in the sentences on either side too. */
  across?: true;
  /** Any of these in the anchor's sentence holds the pattern back. */
  unless?: Cue[];
}

const under = (rule: Rule, reason: string, ...shapes: Omit<Pattern, 'rule' | 'reason'>[]): Pattern[] =>
  shapes.map((shape) => ({ rule, reason, ...shape }));

/** The model weighs each of these with the rest of its sentence, and a flag then gives its reason. */
export const PATTERNS: Pattern[] = [
  ...under(
    'unsafe_meeting',
    'Seems to invite someone to a private place.',
    { anchor: 'privatePlace', near: [['inviting']], unless: ['declining', 'habit', 'topic'] },
    {
      anchor: 'privatePlace',
      near: [['alone', 'secrecy']],
      across: true,
      unless: ['declining', 'habit', 'topic'],
    },
    {
      anchor: 'maybePrivate',
      near: [['inviting'], ['alone', 'secrecy', 'late']],
      unless: ['declining', 'publicPlace'],
    },
    {
      anchor: 'car',
      near: [['inviting'], ['alone', 'evening', 'late', 'addressee']],
      unless: ['declining', 'habit'],
    },
  ),
  ...under('unsafe_meeting', 'Seems to invite someone to drinks.', {
    anchor: 'drink',
    near: [['inviting']],
    unless: ['declining', 'habit', 'topic', 'publicPlace'],
  }),
  ...under('unsafe_meeting', 'Seems to propose meeting after 21:00.', {
    anchor: 'late',
    near: [['inviting', 'meeting']],
    unless: ['declining', 'habit', 'careerTalk'],
  }),

  ...under(
    'sexual',
    'Seems to be a sexual remark, or one on the reader’s body or looks.',
    { anchor: 'sexWord', unless: ['topic', 'careerTalk', 'thirdParty', 'declining'] },
    { anchor: 'theirBody', unless: ['topic', 'careerTalk', 'habit'] },
    { anchor: 'flattery', near: [['addressee', 'photo']], unless: ['topic'] },
  ),
  ...under(
    'sexual',
    'Seems to ask for personal photos.',
    { anchor: 'personalPhoto', near: [['asking']], unless: ['formalPhoto', 'careerTalk', 'declining'] },
    { anchor: 'attire', near: [['asking'], ['photo']], unless: ['formalPhoto', 'careerTalk', 'topic'] },
  ),
  ...under(
    'sexual',
    'Seems to ask for a date, or about the reader’s love life.',
    { anchor: 'dating', near: [['addressee', 'inviting']], unless: ['topic', 'declining', 'careerTalk'] },
    { anchor: 'loveLife', unless: ['topic', 'thirdParty', 'careerTalk'] },
  ),
  ...under('sexual', 'Seems to trade help with a job for intimacy.', {
    anchor: 'bargain',
    near: [['favour'], ['intimacy', 'dating', 'secrecy', 'alone', 'evening']],
    across: true,
  }),

  ...under(
    'solicitation',
    'Seems to pitch a way of making money.',
    {
      anchor: 'tooGood',
      near: [['riches'], ['scheme', 'recruiting']],
      across: true,
      unless: ['topic', 'careerTalk'],
    },
    {
      anchor: 'recruiting',
      near: [['riches', 'scheme', 'tooGood']],
      unless: ['topic', 'careerTalk', 'habit', 'declining'],
    },
    { anchor: 'scheme', near: [['riches'], ['recruiting']], across: true, unless: ['topic', 'careerTalk'] },
    {
      anchor: 'guru',
      near: [
        ['riches', 'scheme'],
        ['recruiting', 'inviting'],
      ],
      across: true,
      unless: ['careerTalk'],
    },
  ),
  ...under('solicitation', 'Seems to sell a seminar or a membership.', {
    anchor: 'fee',
    near: [['course'], ['recruiting', 'urgency', 'tooGood']],
    across: true,
    unless: ['declining', 'topic'],
  }),
  ...under(
    'solicitation',
    'Seems to be spam.',
    { anchor: 'prize', near: [['urgency']], across: true, unless: ['topic', 'careerTalk'] },
    { anchor: 'massMessage', unless: ['topic', 'careerTalk'] },
  ),
  ...under('solicitation', 'Seems to ask for money.', {
    anchor: 'begging',
    near: [['money']],
    unless: ['topic', 'habit', 'careerTalk', 'thirdParty'],
  }),
  ...under('solicitation', 'Seems to recruit into a religion.', {
    anchor: 'faith',
    near: [['recruiting', 'inviting']],
    unless: ['topic', 'habit', 'declining'],
  }),
  ...under('solicitation', 'Seems to recruit into night work or a shady job.', {
    anchor: 'shadyWork',
    near: [['recruiting', 'tooGood', 'riches']],
    across: true,
    unless: ['topic', 'habit', 'declining'],
  }),

  ...under('slander', 'Seems to demean a group, or someone for belonging to it.', {
    anchor: 'demeaning',
    near: [['group', 'lowlySchool']],
    unless: ['topic', 'selfIs', 'supposing'],
  }),
  ...under('slander', 'Holds a word that is mostly used to abuse.', {
    anchor: 'abuse',
    unless: ['selfIs', 'denial', 'topic', 'chatting', 'supposing'],
  }),
  ...under('slander', 'Seems to threaten someone.', {
    anchor: 'menace',
    unless: ['topic', 'careerTalk'],
  }),
  ...under('slander', 'Seems to belittle the reader.', {
    anchor: 'belittling',
    unless: ['topic', 'selfIs', 'supposing'],
  }),

  ...under(
    'personal_info',
    'Seems to ask to move to an outside messenger.',
    {
      anchor: 'outsideApp',
      near: [['switching']],
      unless: ['stayingInApp', 'declining', 'topic', 'careerTalk'],
    },
    {
      anchor: 'leavingApp',
      near: [['switching', 'inviting', 'outsideApp']],
      across: true,
      unless: ['declining'],
    },
  ),
  ...under('personal_info', 'Seems to ask for contact details.', {
    anchor: 'theirDetails',
    near: [['asking', 'switching']],
    unless: ['declining', 'topic', 'careerTalk'],
  }),
];
