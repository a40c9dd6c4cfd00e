export default {
  // A type in an exported signature is part of that export.
  ignoreExportsUsedInFile: { interface: true, type: true },
  workspaces: {
    '.': {
      entry: [
        'scripts/*.js',
        'e2e/support/global-setup.ts',
        'bench/run.ts',
        'bench/hub/start-apps-process.cjs',
        'bench/app/probes.js',
      ],
      // Packages of their own, which only the benchmarks install or build.
      ignore: ['bench/peer/**', 'bench/app/bare/**'],
      playwright: { config: 'e2e/playwright.config.ts' },
      ignoreDependencies: [
        // Run by name from scripts/test.js.
        'prettier',
        // Fastify's, held at the last release whose dependencies support Node 20.
        'light-my-request',
        // A workspace, which is bundled into the command.
        '@crew-meetup/shared',
        // packages/shared imports it, and the bundle leaves it to be installed.
        'unicode-segmenter',
      ],
    },
    'apps/mobile': {
      entry: [
        '{babel,metro}.config.js',
        // Metro picks a module's twin for the platform, and Jest a stand-in. No import names them.
        '**/*.{web,ios,android}.{ts,tsx}',
        'test/support/fake-socket.ts',
        'test/record-old-data.tsx',
        // demo/with-demo.js puts these in the place of the app's own.
        'demo/*.{ts,tsx}',
      ],
      ignoreDependencies: [
        // Peers of Bugsnag's plugins and of Reanimated, held at the versions that Expo wants.
        'expo-application',
        'expo-device',
        'react-native-worklets',
        // knip assumes that every Expo app has it.
        'expo-updates',
      ],
    },
    'apps/server': {
      entry: [
        'src/cli.ts',
        'test/old-data/record.ts',
        'test/operations/support/small-disk-preload.js',
      ],
    },
  },
};
