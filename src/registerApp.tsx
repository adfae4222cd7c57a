import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { Services } from './services/Services';
import { ServicesContext } from './services/ServicesContext';

/** Starts the app on `services`. Each entry point calls this once. */
export function registerApp(services: Services): void {
  const routes = require.context('./app');
  registerRootComponent(function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  });
}
