import { LimitNotice } from '@/components/common/LimitNotice';
import { PremiumButton } from '@/components/premium/PremiumButton';

/** Renders nothing until the daily limit is reached. */
export function AllowanceNotice({ allowance: { isExhausted, limit, resetAt, tier } }) {
  if (!isExhausted) return null;

  return (
    <LimitNotice limit={limit} resetAt={resetAt}>
      {tier === 'free' && <PremiumButton isSmall variant="secondary" />}
    </LimitNotice>
  );
}
