// Outside the app's prefix, because a phone's enrollment outlives a wipe of the app's data.
const ENROLLMENT_KEY = 'standIn.biometricsEnrolled';

export function isEnrolled() {
  return localStorage.getItem(ENROLLMENT_KEY) !== 'false';
}

export function setEnrolled(value) {
  localStorage.setItem(ENROLLMENT_KEY, String(value));
}

function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

function showPrompt({ promptMessage, cancelLabel }) {
  const dialog = createElement('dialog', {
    ariaLabel: 'Biometric stand-in',
    style: 'border-radius: 16px; font: 15px system-ui; text-align: center; width: 240px',
  });
  const createButton = (textContent, returnValue) =>
    createElement('button', {
      onclick: () => dialog.close(returnValue),
      style: 'font: inherit; height: 48px; margin-top: 8px; width: 100%',
      textContent,
    });

  dialog.append(
    createElement('strong', { textContent: dialog.ariaLabel }),
    createElement('p', { textContent: promptMessage }),
    createButton('Match', 'match'),
    createButton('No match', 'mismatch'),
    createButton(cancelLabel, 'cancel'),
  );
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue === 'match');
    });
  });
}

/** Shows a dialog in which the tester chooses the sensor's answer. */
export const biometrics = {
  isAvailable: async () => isEnrolled(),
  authenticate: async (options) => isEnrolled() && showPrompt(options),
};
