import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createDeviceServices } from '@/services/deviceServices';

const services = createDeviceServices();

function ProductionApp() {
  return <App services={services} />;
}

registerRootComponent(ProductionApp);
