/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- Drizzle derives each column's type from its builder. */
import { bigint, boolean, customType, timestamp } from 'drizzle-orm/pg-core';

export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });
export const instant = () => timestamp({ withTimezone: true, precision: 3 });
export const flag = () => boolean().notNull().default(false);
/** Order of insertion, which cursors follow. */
export const sequence = () => bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity();
