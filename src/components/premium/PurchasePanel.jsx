import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { LoadingState } from '@/components/common/LoadingState';
import { ErrorNotice, Notice } from '@/components/common/Notice';
import { formatDate } from '@/utils/dates';

const FAILED_OUTCOMES = ['purchaseFailed', 'restoreFailed'];

function ActivePlanNotice({ expiresAt }) {
  const { t } = useTranslation('premium');
  const message = expiresAt && t('active.message', { date: formatDate(expiresAt) });
  return (
    <Notice icon="check-circle" isAlert message={message} title={t('active.title')} tone="green" />
  );
}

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
    </>
  );
}

export function PurchasePanel({ premium }) {
  const { t } = useTranslation('premium');
  const { expiresAt, isPremium, outcome } = premium;
  const OutcomeNotice = FAILED_OUTCOMES.includes(outcome) ? ErrorNotice : Notice;

  return (
    <>
      {isPremium && <ActivePlanNotice expiresAt={expiresAt} />}
      {outcome && <OutcomeNotice isAlert message={t(`outcomes.${outcome}`)} />}
      <StoreControls premium={premium} />
    </>
  );
}
