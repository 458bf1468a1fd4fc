import { phrases } from '../lexicon/phrases';
import { ALPHABET, DIGIT, HIRAGANA, isKana, isSpacedLetter, KANJI, KATAKANA } from '../text/characters';
import type { FoldedText } from '../text/folded-text';
import { spell } from './spelling';
import type { Term } from './term';

const folded = (list: string): string[] => phrases(list).map((phrase) => spell(phrase).letters);

/** Japanese has no spaces, so a short kana word is known by the words that stand before and after it. */
const LEADERS = folded(`
  は, も, の, が, を, って, (お前|おまえ|あんた|てめえ|君|きみ|あなた|こいつ|あいつ)(|は|って), この, (ほんと|本当|ほんま)(|に),
  (まじ|マジ|ガチ)(|で), 早く, はやく, さっさと, とっとと, もう, いいから, ただの, みたいな, ような, そんな, 超, 大, くそ, 全員,
  今度, 今夜, 一緒に, 二人で, から, けど, なら, たら, よ`);
const FOLLOWERS = folded(`
  だ, です, でしょ, じゃ, や, かよ, かお, なの, なん, な, すぎ, が, は, も, の, に, を, で, と, って, よ, ね, め, ども, しか, みたい, くさ, っぽ`);

/** Longer kana words than these are not found inside others by accident. */
const SHORT_IN_KATAKANA = 4;
const SHORT_IN_HIRAGANA = 3;

const followsLeader = (text: FoldedText, from: number, shortest: number): boolean =>
  LEADERS.some((word) => word.length >= shortest && text.holds(word, from - word.length));

const precedesFollower = (text: FoldedText, to: number): boolean =>
  FOLLOWERS.some((word) => text.holds(word, to));

function hasKanaEdges(text: FoldedText, term: Term<unknown>, from: number, to: number): boolean {
  const { letters, isAllKana } = term.spelling;
  const before = text.kind(from - 1);
  const after = text.kind(to);
  if (text.kind(from) === HIRAGANA) {
    if (letters.length > SHORT_IN_HIRAGANA) return true;
    if ((before === HIRAGANA || before === KANJI) && !followsLeader(text, from, 1)) return false;
    return !isAllKana || letters.length > 2 || after !== HIRAGANA || precedesFollower(text, to);
  }
  if (letters.length > SHORT_IN_KATAKANA) return true;
  const runsOn = isAllKana && after === KATAKANA && text.kind(to - 1) === KATAKANA;
  if (before !== KATAKANA) return !runsOn;
  // A whole sentence may be typed in katakana.
  return followsLeader(text, from, 3) && (!runsOn || precedesFollower(text, to));
}

/** Whether the cells from `from` to `to` are a word of their own, by the habits of their script. */
export function hasWordEdges(text: FoldedText, term: Term<unknown>, from: number, to: number): boolean {
  const { spelling, reach } = term;
  if (reach === 'anywhere') return true;
  // 「しない？」 invites, where 「しない」 only denies.
  if (reach === 'cue' && spelling.closer !== 0 && text.code(to) !== spelling.closer) return false;
  if (reach === 'cue' && spelling.needsKatakana && text.kind(from) !== KATAKANA) return false;
  if (spelling.endsSpaced) {
    const after = text.kind(to);
    if (after === ALPHABET || (after === DIGIT && (reach !== 'sought' || isSpacedLetter(text.kind(to + 1)))))
      return false;
  }
  if (spelling.startsSpaced) return !isSpacedLetter(text.kind(from - 1));
  // Cues in hiragana are mostly endings, which follow other kana as a matter of course.
  const needsEdges =
    reach === 'sought' ? spelling.startsInKana : reach === 'cue' && spelling.startsInKatakana;
  return !needsEdges || (isKana(text.kind(from)) ? hasKanaEdges(text, term, from, to) : true);
}
