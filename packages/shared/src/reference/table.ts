/** Puts work off until it is first needed, so that the lists cost nothing at the app's start. */
export function lazily<T>(make: () => T): () => T {
  let made: T | undefined;
  return () => (made ??= make());
}

/** Reads a row a line, with `|` between the cells. Each comes with its key, the first cell. */
export function readRows<T>(
  rows: string,
  read: (cell: (index: number) => string) => T,
): [key: string, row: T][] {
  return rows
    .trim()
    .split('\n')
    .map((line) => {
      const cells = line.split('|');
      const cell = (index: number): string => cells[index] ?? '';
      return [cell(0), read(cell)];
    });
}
