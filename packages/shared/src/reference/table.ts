/** Puts work off until it is first needed, so that the lists cost nothing at the app's start. */
export function lazily<T>(make: () => T): () => T {
  let made: T | undefined;
  return () => (made ??= make());
}

/** Reads a generated table, which has a row a line and its key in the first cell. */
export function readTable<T>(
  table: string,
  read: (cell: (index: number) => string) => T,
): Map<string, T> {
  const rows = new Map<string, T>();
  for (const line of table.split('\n')) {
    const cells = line.split('|');
    const cell = (index: number): string => cells[index] ?? '';
    rows.set(cell(0), read(cell));
  }
  return rows;
}
