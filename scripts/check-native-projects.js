// Generates the native projects, as a release build would, and checks how they start and what they ask for.
// `expo prebuild` rewrites files, so it works on a copy of the app.
import assert from 'node:assert/strict';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { mobile, root, run } from './lib/run.js';

const workspace = mkdtempSync(join(tmpdir(), 'crew-meetup-prebuild-'));
process.on('exit', () => rmSync(workspace, { recursive: true }));
const app = join(workspace, 'app');
const made = ['dist', '.expo', 'android', 'ios'];
cpSync(mobile, app, { recursive: true, filter: (path) => !made.includes(basename(path)) });
symlinkSync(join(root, 'node_modules'), join(workspace, 'node_modules'));
run('expo', ['prebuild', '--no-install'], { cwd: app, env: { EXPO_OFFLINE: '1', CI: '1' } });

const read = (...path) => readFileSync(join(...path), 'utf8');
const plists = readdirSync(join(app, 'ios'), { recursive: true }).filter((name) =>
  /^[^/]+\/Info\.plist$/.test(name),
);
const plist = plists.map((name) => read(app, 'ios', name)).join();
assert.deepEqual(plist.match(/NS\w+UsageDescription/g).sort(), [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  // Never asked for, but App Store Connect wants a string for each framework that is linked.
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
]);
assert.doesNotMatch(plist, /Allow \$\(PRODUCT_NAME\)/, 'A purpose string is a library’s default.');
assert.match(plist, /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</);
const appDelegate = read(app, 'ios', dirname(plists[0]), 'AppDelegate.swift');
assert.match(appDelegate, /ExpoReactNativeFactoryProvider/);
assert.doesNotMatch(appDelegate, /UIWindow\(frame:/, 'The scene delegate has to make the window.');
assert.doesNotMatch(plist, /UIBackgroundModes|NSAllowsArbitraryLoads<\/key>\s*<true/);

// Gradle merges each library's manifest into the app's, less what the app marks for removal.
const manifest = read(app, 'android/app/src/main/AndroidManifest.xml');
const libraryManifests = [join(root, 'node_modules'), join(mobile, 'node_modules')]
  .flatMap((folder) =>
    Object.keys(JSON.parse(read(mobile, 'package.json')).dependencies).map((name) =>
      join(folder, name),
    ),
  )
  .map((library) => join(library, 'android/src/main/AndroidManifest.xml'))
  .filter(existsSync)
  .map((file) => read(file));
const entries = [manifest, ...libraryManifests].join().match(/<uses-permission[^>]+>/g);
const nameOf = (entry) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(entry)[1];
const removed = entries.filter((entry) => entry.includes('tools:node="remove"')).map(nameOf);
const asked = new Set(entries.map(nameOf).filter((name) => !removed.includes(name)));
// Android grants these without asking.
for (const name of ['INTERNET', 'ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE']) asked.delete(name);
assert.ok(asked.delete('VIBRATE'), 'expo-haptics throws without VIBRATE.');
assert.deepEqual([...asked].sort(), [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'WRITE_EXTERNAL_STORAGE',
]);
// The camera needs it up to Android 9, and nothing does after that.
assert.match(manifest, /WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"/);
assert.match(manifest, /android:allowBackup="false"/);
assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);

console.log(
  'The iOS project uses scenes, and both ask only for the camera and when-in-use location.',
);
