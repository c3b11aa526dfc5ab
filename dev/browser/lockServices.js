import { BiometricControls } from './BiometricControls';
import { biometrics } from './biometrics';

export const lockServices = { biometrics, extraSettingsSections: [BiometricControls] };
