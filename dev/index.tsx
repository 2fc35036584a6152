import './browser/preview.css';
import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { createDevEnvironment } from './createDevEnvironment';
import { DevShell } from './DevShell';

const environmentPromise = createDevEnvironment().then((environment) => {
  globalThis.moonmarkDev = environment.devTools;
  return environment;
});

function LoadedDevShell() {
  return <DevShell environment={use(environmentPromise)} />;
}

function DevRoot() {
  return (
    <Suspense>
      <LoadedDevShell />
    </Suspense>
  );
}

registerRootComponent(DevRoot);
