/** A well-formed id, the same for the same number. */
export const idOf = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

export const pageOf = (items, nextCursor = null) => ({ items, nextCursor });

export const done = { ok: true };
