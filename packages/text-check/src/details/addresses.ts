import type { Reading } from '../reading';
import { detailAt, widened, type Detail } from './detail';
import type { DigitRun } from './digit-runs';

const WHAT = 'a home address';

const STREET =
  /^(?:[a-z]? (?:(?!(?:the|from|to|on|of|down|up|mins?|minutes) )[a-z]+ ){1,3}(?:street|st|road|rd|avenue|ave|lane|ln|drive|dr|boulevard|blvd|court|terrace|close|way)\b|[ -]?chome|丁目[\d一二三四五六七八九十]+(?:[-ーの番]\d+)*|番地|番\d+号)/;
/** In Latin letters the room comes first: "207, 4-3-2 Wakaba". */
const BLOCK_AND_LOT = /^(?:\d{3,4},? )?\d{1,2}[-ーの]\d{1,2}(?:[-ーの]\d{1,4}){1,2}$/;
const TOWN_AND_LOT = /[市区町村][^\d ]{0,8}\d{1,4}(?:[-ーの]\d{1,4}){1,3}$/;
const ROOM =
  /\d ?号室|(?:\bapt|\bapartment|\bflat)\.? ?#?\d|(?:はいつ|こーぽ|めぞん|あぱーと|まんしょん|荘)[^\d ]{0,8} ?\d{3}/;

/** An office's or a café's address is welcome, so an address counts only beside words that make it a home. */
export function addressAt(reading: Reading, run: DigitRun): Detail | null {
  const { text } = reading;
  const around = widened(run, 70, 60);
  if (run.groups.length === 0 || !reading.has(['residence', 'dwelling'], around)) return null;

  const street = STREET.exec(text.slice(run.to, run.to + 48));
  const isLot =
    (BLOCK_AND_LOT.test(text.slice(run.from, run.to)) &&
      !'は、'.includes(text.slice(run.from - 1, run.from) || '.')) ||
    TOWN_AND_LOT.test(text.slice(run.from - 10, run.to));
  if (!street && /^[年月日分時人回倍]/.test(text.slice(run.to, run.to + 1))) return null;
  const hasRoom = ROOM.test(text.slice(run.from - 16, run.to + 40));
  const isCalledHome = reading.has(['residence'], reading.sentenceAround(run));
  if (!street && !isLot) return hasRoom && isCalledHome ? detailAt(run, WHAT, false) : null;

  const address = widened(run, 0, street?.[0].length ?? 0);
  if (reading.has(['premises'], around))
    return isCalledHome && hasRoom ? detailAt(address, WHAT, false) : null;
  return detailAt(address, WHAT, isCalledHome);
}
