export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radius = { badge: 8, input: 14, card: 20, sheet: 28, round: 999 } as const;

export const size = {
  touch: 44,
  control: 56,
  field: 60,
  row: 60,
  tabBar: 64,
  /** The widest that a column of content gets. */
  column: 640,
  wideColumn: 1120,
  /** From this window width on, sheets are dialogs and screens may use two panes. */
  wideWindow: 768,
} as const;

/** The most that text is enlarged. Headlines are large already, and a header never scrolls away. */
export const textScales = { usual: 2, headline: 1.5 } as const;
