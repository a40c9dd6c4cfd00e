import { createElement, useEffect, type ComponentType, type ReactNode } from 'react';
import { create } from 'zustand';
import { StartingScreen } from '@/components/root/starting-screen';
import { WelcomeScreen } from '@/components/sign-in/welcome-screen';
import * as layout from '../app/_layout';

// A browser gets the app in two downloads: Welcome, then every other screen. The router's own
// async routes would put whatever two screens share into the first, and fail offline.

type Routes = typeof import('./all-routes').allRoutes;

const RETRY_MS = 3000;

const useSecondPart = create<{ routes?: Routes }>(() => ({}));

let download: Promise<unknown> | undefined;

function fetchSecondPart(): void {
  download ??= import('./all-routes').then(
    ({ allRoutes }) => useSecondPart.setState({ routes: allRoutes }),
    () => {
      download = undefined;
      setTimeout(fetchSecondPart, RETRY_MS);
    },
  );
}

function Welcome(): ReactNode {
  useEffect(fetchSecondPart, []);
  return <WelcomeScreen />;
}

function laterRoute(file: string): ComponentType {
  return function LaterRoute(props) {
    const routes = useSecondPart((part) => part.routes);
    useEffect(fetchSecondPart, []);
    if (!routes) return <StartingScreen unreachable={false} />;
    return createElement(routes<{ default: ComponentType }>(file).default, props);
  };
}

/** Only the names: metro.config.js leaves out the files of a lazy context. */
const files = require.context('../app', true, /\.tsx$/, 'lazy');

const modules: Record<string, object> = {
  ...Object.fromEntries(files.keys().map((file) => [file, { default: laterRoute(file) }])),
  './_layout.tsx': layout,
  './welcome.tsx': { default: Welcome },
};

export const splitRoutes = Object.assign(<Module,>(file: string) => modules[file] as Module, {
  keys: files.keys,
  resolve: (file: string) => file,
  id: 'app',
});
