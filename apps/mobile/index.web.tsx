import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { splitRoutes } from './web-start/split-routes';

registerRootComponent(() => <ExpoRoot context={splitRoutes} />);
