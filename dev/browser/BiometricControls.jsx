import { RowGroup } from '@/components/common/RowGroup';
import { ToggleRow } from '@/components/common/ToggleRow';

import { isEnrolled, setEnrolled } from './biometrics';

function changeEnrollment(value) {
  setEnrolled(value);
  // On a phone enrollment changes outside the app, which reads it again only on return.
  window.location.reload();
}

export function BiometricControls() {
  return (
    <RowGroup icon="tool" title="Sensor stand-in" tone="blue">
      <ToggleRow
        icon="smartphone"
        onValueChange={changeEnrollment}
        subtitle="Changing this restarts the app"
        title="A fingerprint is enrolled"
        tone="blue"
        value={isEnrolled()}
      />
    </RowGroup>
  );
}
