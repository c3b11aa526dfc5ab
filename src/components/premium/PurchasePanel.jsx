import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { LoadingState } from '@/components/common/LoadingState';
import { ErrorNotice, Notice } from '@/components/common/Notice';

const FAILED_OUTCOMES = ['purchaseFailed', 'restoreFailed'];

function StoreControls({ premium }) {
  const { t } = useTranslation('premium');
  const { isBusy, isPremium, products, productsStatus } = premium;

  if (productsStatus === 'pending') return <LoadingState />;
  if (productsStatus === 'error') {
    return (
      <ErrorNotice message={t('productsFailed')}>
        <Button
          isSmall
          label={t('common:retry')}
          onPress={premium.reloadProducts}
          variant="secondary"
        />
      </ErrorNotice>
    );
  }
  if (products.length === 0) {
    return (
      <Notice
        icon="slash"
        message={t('unavailable.message')}
        title={t('unavailable.title')}
        tone="neutral"
      />
    );
  }

  return (
    <>
      {!isPremium &&
        products.map(({ id, period, displayPrice }) => (
          <Button
            disabled={isBusy}
            key={id}
            label={t(`subscribe.${period}`, { price: displayPrice })}
            onPress={() => premium.purchaseProduct(id)}
          />
        ))}
      <Button
        disabled={isBusy}
        label={t('restore')}
        onPress={premium.restorePurchases}
        variant="secondary"
      />
      <AppText color="textTertiary" variant="caption">
        {t('renewal')}
      </AppText>
    </>
  );
}

export function PurchasePanel({ premium }) {
  const { t } = useTranslation('premium');
  const { outcome } = premium;
  const OutcomeNotice = FAILED_OUTCOMES.includes(outcome) ? ErrorNotice : Notice;

  return (
    <>
      {outcome && <OutcomeNotice isAlert message={t(`outcomes.${outcome}`)} />}
      <StoreControls premium={premium} />
    </>
  );
}
