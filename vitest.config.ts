import { fileURLToPath } from 'node:url';
import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

type Project = TestProjectInlineConfiguration;

const project = (name: string, files: string, test?: Project['test']): Project => ({
  extends: true,
  test: { name, include: [files], ...test },
});
const setUp = (name: string): string => `apps/server/test/support/set-up-${name}.ts`;

const withRealProcesses = {
  globalSetup: ['command', 'embedded', 'postgres'].map(setUp),
  testTimeout: 1_200_000,
};

const tests = [
  project('shared', 'packages/shared/test/**/*.test.ts'),
  // The whole server suite runs once on each engine.
  ...(['embedded', 'postgres'] as const).map((engine) =>
    project(engine, 'apps/server/test/*.test.ts', {
      globalSetup: setUp(engine),
      provide: { engine },
    }),
  ),
  project('operations', 'apps/server/test/operations/*.test.ts', withRealProcesses),
  project('installs', 'apps/server/test/installs/*.test.ts', { testTimeout: 1_800_000 }),
];
const recorder = project('record', 'apps/server/test/old-data/record.ts', withRealProcesses);

export default defineConfig(({ mode }) => ({
  // Some tests run the app's own code against the real server.
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile', import.meta.url)) } },
  test: {
    // Files share a process, which loads the server and compiles PGlite once.
    isolate: false,
    setupFiles: 'apps/server/test/support/no-fsync.js',
    // These only end a test that hangs. None measures speed, and the machine may be busy.
    testTimeout: 600_000,
    hookTimeout: 300_000,
    expect: { poll: { timeout: 60_000 } },
    projects: mode === 'record' ? [recorder] : tests,
  },
}));
