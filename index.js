import { registerRootComponent } from 'expo';

import { App } from './app/App';
import { createNativeServices } from './app/services/native/createNativeServices';

const services = createNativeServices();

registerRootComponent(function Root() {
  return <App services={services} />;
});
