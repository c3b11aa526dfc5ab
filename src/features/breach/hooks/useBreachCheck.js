import { useRef, useState } from 'react';

import { useAllowance } from '@/features/usage/hooks/useAllowance';
import { useInstance } from '@/hooks/useContainer';

import { createBreachService } from '../breach.service';

/**
 * `subject` identifies the password on screen: an entry's id, or the password itself. `result` is
 * null unless it belongs to that subject.
 */
export function useBreachCheck(subject) {
  const breachService = useInstance(createBreachService);
  const [check, setCheck] = useState(null);
  // Set while a check is pending or answered, so that a double tap counts once.
  const currentCheckRef = useRef(null);

  /** Resolves to the new result, or to null if the subject needed no further check. */
  async function checkPassword(password) {
    if (currentCheckRef.current?.subject === subject) return null;
    const pendingCheck = { subject, result: { status: 'pending' } };
    currentCheckRef.current = pendingCheck;
    setCheck(pendingCheck);

    const result = await breachService.checkPassword(password);
    if (currentCheckRef.current === pendingCheck) {
      if (result.status !== 'answered') currentCheckRef.current = null;
      setCheck({ subject, result });
    }
    return result;
  }

  return {
    allowance: useAllowance(),
    result: check !== null && check.subject === subject ? check.result : null,
    checkPassword,
  };
}
