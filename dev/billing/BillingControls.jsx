import { useEffect, useState } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { OptionPills } from '@/components/common/OptionPills';
import { RowGroup } from '@/components/common/RowGroup';
import { Section } from '@/components/common/Section';
import { createBillingService, createPlanStore } from '@/features/plan/plan.store';
import { useFeatureStore, useInstance } from '@/hooks/useContainer';
import { showToast } from '@/utils/toast';

const PURCHASE_OUTCOMES = [
  { value: 'success', label: 'Succeeds' },
  { value: 'cancel', label: 'Is cancelled' },
  { value: 'failure', label: 'Fails' },
];

export function BillingControls() {
  const billing = useInstance(createBillingService);
  const loadPlan = useFeatureStore(createPlanStore, (state) => state.load);
  const [purchaseOutcome, setPurchaseOutcome] = useState('success');

  useEffect(() => billing.setPurchaseOutcome(purchaseOutcome), [billing, purchaseOutcome]);

  async function changePlan(updateEntitlement) {
    await updateEntitlement();
    showToast(`The plan is now ${await loadPlan()}`);
  }

  return (
    <>
      <RowGroup icon="tool" title="Tester controls" tone="blue">
        <ListRow
          icon="gift"
          onPress={() => changePlan(billing.grantPremium)}
          subtitle="30 days from the local billing stand-in"
          title="Grant premium"
          tone="blue"
        />
        <ListRow
          icon="rewind"
          onPress={() => changePlan(billing.expirePremium)}
          subtitle="Ends the subscription now"
          title="Expire premium"
          tone="blue"
        />
      </RowGroup>
      <Section title="A test purchase">
        <OptionPills
          label="A test purchase"
          onChange={setPurchaseOutcome}
          options={PURCHASE_OUTCOMES}
          value={purchaseOutcome}
        />
      </Section>
    </>
  );
}
