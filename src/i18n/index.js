import { createInstance } from 'i18next';

import advice from './locales/en/advice.json' with { type: 'json' };
import breach from './locales/en/breach.json' with { type: 'json' };
import checks from './locales/en/checks.json' with { type: 'json' };
import common from './locales/en/common.json' with { type: 'json' };
import generator from './locales/en/generator.json' with { type: 'json' };
import history from './locales/en/history.json' with { type: 'json' };
import home from './locales/en/home.json' with { type: 'json' };
import inputErrors from './locales/en/inputErrors.json' with { type: 'json' };
import linkReasons from './locales/en/linkReasons.json' with { type: 'json' };
import lock from './locales/en/lock.json' with { type: 'json' };
import messageReasons from './locales/en/messageReasons.json' with { type: 'json' };
import premium from './locales/en/premium.json' with { type: 'json' };
import privacy from './locales/en/privacy.json' with { type: 'json' };
import qrPayload from './locales/en/qrPayload.json' with { type: 'json' };
import recovery from './locales/en/recovery.json' with { type: 'json' };
import result from './locales/en/result.json' with { type: 'json' };
import settings from './locales/en/settings.json' with { type: 'json' };
import vault from './locales/en/vault.json' with { type: 'json' };

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  defaultNS: 'common',
  initAsync: false,
  showSupportNotice: false,
  // Strings are rendered by Text elements, which never interpret markup.
  interpolation: { escapeValue: false },
  resources: {
    en: {
      advice,
      breach,
      checks,
      common,
      generator,
      history,
      home,
      inputErrors,
      linkReasons,
      lock,
      messageReasons,
      premium,
      privacy,
      qrPayload,
      recovery,
      result,
      settings,
      vault,
    },
  },
});
