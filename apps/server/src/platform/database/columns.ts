/* eslint-disable @typescript-eslint/explicit-function-return-type, @typescript-eslint/explicit-module-boundary-types -- Drizzle's builder types can only be inferred. */
import { timestamp, uuid } from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** Whole milliseconds, as in JavaScript, so that a time read back is a safe cursor. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });
