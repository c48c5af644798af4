import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import type { Services } from './services/Services';
import { ServicesProvider } from './services/ServicesProvider';

const routeContext = require.context('./app', true, /\.tsx$/);

export function createRootComponent(services: Services): ComponentType {
  return function Root(): ReactElement {
    return (
      <ServicesProvider services={services}>
        <ExpoRoot context={routeContext} />
      </ServicesProvider>
    );
  };
}
