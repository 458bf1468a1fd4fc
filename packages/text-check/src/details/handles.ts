import type { Hint, Reading } from '../reading';
import { isSpacedLetter } from '../text/characters';
import { detailAt, widened, type Detail } from './detail';

const WHAT = 'a messenger or social id';

const HANDLE = String.raw`@?[a-z_][a-z0-9_.#-]{1,30}[a-z0-9_]`;
/** What leads from a service's name to the id: "LINE ID: …", "my insta is …", 「インスタは…」. */
const LEAD = String.raw`(?:[ の]?(id|あいでぃー?|handle|username|user name|account|name|tag|あかうんと|垢))?( is | it's |'s | at | me at (?:live:)?| ?[:=→はも、,-]+ ?| )?[ 「"'(]{0,2}`;
const LED_HANDLE = new RegExp(`^${LEAD}(${HANDLE})`);
const LATER_HANDLE =
  /(?:^|[^a-z0-9_./@:=?-])(@?[a-z][a-z0-9.]{0,20}_[a-z0-9_.]{0,20}[a-z0-9_]|@?[a-z][a-z.]{2,20}\d{2,6})(?![a-z0-9/@])/;
const BARE_HANDLE = new RegExp(`^${HANDLE}`);

/** Tools, sites, terms and files that have the look of an id. */
const NOT_A_HANDLE =
  /\.(?:com|net|org|jp|io|js|me|co|ai|pdf|png|jpg)$|^(?:https?|www|e\.g|fy|ios|iso|win|windows|iphone|covid|top|office|web|toeic|summer|winter|spring|expo)[\d.-]*$/;

const looksLikeHandle = (word: string): boolean =>
  !NOT_A_HANDLE.test(word) && /^@|_|[a-z]{3}.*\d|\d.*[a-z]{3}|[a-z]{2}\.[a-z]{2}/.test(word);

/** An id after the name of a service, or after "my id". */
export function handleAfter(reading: Reading, service: Hint): Detail | null {
  const after = reading.text.slice(service.to, service.to + 56);
  const around = widened(service, 30, 30);
  const [led = '', label, link, handle = ''] = LED_HANDLE.exec(after) ?? [];
  const later = LATER_HANDLE.exec(after);
  const isAnnounced =
    label !== undefined && /[:=→は]/.test(link ?? '') && !/^ [a-z]/.test(after.slice(led.length));
  const isLed = handle !== '' && (looksLikeHandle(handle) || isAnnounced) && (label ?? link) !== undefined;
  if (!isLed && !(later && looksLikeHandle(later[1] ?? ''))) return null;
  if (reading.has(['official', 'reference'], around)) return null;

  const length = isLed ? led.length : (later?.index ?? 0) + (later?.[0].length ?? 0);
  const isMarked = label !== undefined || /^@|_/.test(handle) || (link !== ' ' && /\d\d/.test(handle));
  return detailAt(widened(service, 0, length), WHAT, isLed && isMarked && service.meaning === 'messenger');
}

/** An `@name` alone could be a place or a mention, so only one that no person or place is called is flagged. */
export function handleAt(reading: Reading, at: number): Detail | null {
  const { text } = reading;
  if (isSpacedLetter(text.kind(at - 1))) return null;
  const handle = BARE_HANDLE.exec(text.slice(at, at + 34))?.[0];
  if (!handle || !looksLikeHandle(handle.slice(1))) return null;
  const range = { from: at, to: at + handle.length };
  return reading.has(['official'], widened(range, 40, 20)) ? null : detailAt(range, WHAT, false);
}

const INVITING = /^(?:line\.me|lin\.ee|t\.me|wa\.me|discord|chat\.whatsapp|open\.kakao|signal|m\.me)/;

export function profileLinkAt(reading: Reading, host: Hint): Detail | null {
  const { text } = reading;
  const path = /^\/[!-~]{2,}/.exec(text.slice(host.to, host.to + 80))?.[0];
  if (!path) return null;
  const isOfficial = reading.has(['official'], widened(host, 50, 50));
  const isInvitation = INVITING.test(text.slice(host.from, host.to));
  if (isOfficial && !isInvitation) return null;
  const isCertain =
    !isOfficial && !/linkedin|\/status\/|com\/p\//.test(text.slice(host.from, host.to) + path);
  return detailAt(widened(host, 0, path.length), 'a link to a personal account or chat', isCertain);
}
