import { defineConfig } from 'vitest/config';

const setUp = (name: string): string => `apps/server/test/support/set-up-${name}.ts`;

/** The whole server suite runs once on each engine. */
const serverSuites = (['embedded', 'postgres'] as const).map((engine) => ({
  extends: true as const,
  test: {
    name: engine,
    include: ['apps/server/test/*.test.ts'],
    globalSetup: setUp(engine),
    provide: { engine },
  },
}));

export default defineConfig({
  test: {
    // These only end a test that hangs. None measures speed, and the machine may be busy.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
    projects: [
      { extends: true, test: { name: 'shared', include: ['packages/shared/test/**/*.test.ts'] } },
      ...serverSuites,
      {
        extends: true,
        test: {
          name: 'operations',
          include: ['apps/server/test/operations/*.test.ts'],
          globalSetup: [setUp('embedded'), setUp('postgres')],
          testTimeout: 600_000,
        },
      },
    ],
  },
});
