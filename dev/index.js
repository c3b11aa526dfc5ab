import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/App';

import { BillingControls } from './billing/BillingControls';
import { createLocalBilling } from './billing/localBilling';
import './browser/coveredScreens.css';
import { PreviewFrame } from './components/PreviewFrame';

// Each set is required lazily, because its libraries throw when loaded on the other platform.
const platformServices =
  Platform.OS === 'web'
    ? require('./browser/browserServices').createBrowserServices()
    : require('./phone/phoneServices').createPhoneServices();

const services = {
  ...platformServices,
  createBilling: createLocalBilling,
  extraSettingsSections: [BillingControls, ...platformServices.extraSettingsSections],
  endpoints: {
    ...platformServices.endpoints,
    breachApiUrl: process.env.EXPO_PUBLIC_BREACH_API_URL || platformServices.endpoints.breachApiUrl,
  },
};

function DevelopmentApp() {
  return (
    <PreviewFrame>
      <App services={services} />
    </PreviewFrame>
  );
}

registerRootComponent(DevelopmentApp);
