import type { Feature } from '../feature';
import { accounts } from './accounts';
import { attachments } from './attachments';
import { entrySheetCorrection } from './entry-sheets';
import { inbox } from './inbox';
import { moderation } from './moderation';
import { offering } from './offers';
import { premium } from './premium';
import { people } from './profiles';
import { requests } from './requests';
import { reviewing } from './reviews';
import { safety } from './safety';
import { screening } from './screening';
import { search } from './search';
import { chat } from './threads';
import { timeline } from './timeline';
import { verification } from './verification';
import { visiting } from './visits';

export const FEATURES: Feature[] = [
  accounts,
  people,
  verification,
  search,
  requests,
  chat,
  attachments,
  visiting,
  reviewing,
  entrySheetCorrection,
  timeline,
  offering,
  premium,
  inbox,
  safety,
  screening,
  moderation,
];
