import {useCallback, useEffect, useState} from 'react';
import type {BillingFailure, Plan} from '../../device/ports/billing';
import {useDevice} from '../../helpers/device';
import {failureOf} from '../../store/entitlement';

interface PlansAnswer {
  plans?: Plan[];
  failure?: BillingFailure;
}

/** Neither `plans` nor `failure` is set while the store is being asked. */
export const usePlans = (): PlansAnswer & {reload(): void} => {
  const {billing} = useDevice();
  const [answer, setAnswer] = useState<PlansAnswer>({});
  const reload = useCallback(() => {
    setAnswer({});
    billing.getPlans().then(
      plans => setAnswer({plans}),
      error => setAnswer({failure: failureOf(error)}),
    );
  }, [billing]);
  useEffect(reload, [reload]);
  return {...answer, reload};
};
