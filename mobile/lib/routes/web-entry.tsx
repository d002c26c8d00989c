// The web release has two scripts: the layouts with the two start screens, and every other screen. Expo Router's
// `asyncRoutes` would load all code that two routes share before the first screen, and no other screen until its visit.

import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import { DeferredScreen } from '@/components/navigation/deferred-screen';

import { loadDeferredRoutes } from './deferred-route-store';

const initialRoutes = require.context('../../app', true, /\/(_layout|\(tabs\)\/index|welcome)\.tsx$/);

/** Set by metro.config.js, because `require.context` bundles every file that it lists. */
const routeFiles: string[] = JSON.parse(process.env.EXPO_PUBLIC_ROUTE_FILES ?? '[]');

function loadRoute(routeFile: string) {
  if (initialRoutes.keys().includes(routeFile)) return initialRoutes(routeFile);
  return { default: () => <DeferredScreen routeFile={routeFile} /> };
}

const routeContext = Object.assign(loadRoute, { ...initialRoutes, keys: () => routeFiles });

registerRootComponent(() => <ExpoRoot context={routeContext} />);
// Not earlier: the first use of `expo` installs the loader of import().
void loadDeferredRoutes();
