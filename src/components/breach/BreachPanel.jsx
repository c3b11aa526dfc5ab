import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';

import { BreachButton } from './BreachButton';
import { BreachResult } from './BreachResult';

/** Checks the password of the current screen in place. */
export function BreachPanel({ breach, storedResult, onCheck }) {
  const { t } = useTranslation('breach');

  return (
    <>
      {/* Above the button, so that it appears where the user tapped and never off screen. */}
      <BreachResult breach={breach} storedResult={storedResult} />
      <BreachButton breach={breach} isSmall onPress={onCheck} variant="secondary" />
      {breach.result && (
        <AppText align="center" color="textTertiary" variant="caption">
          {t('privacy')}
        </AppText>
      )}
    </>
  );
}
