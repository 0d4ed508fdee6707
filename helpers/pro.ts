import {useCallback} from 'react';
import {grantsPro} from '../core/entitlement';
import type {ProFeature} from '../typings/entitlement';
import {useDevice} from './device';
import {useNavigator} from './navigation';
import {useStored} from './state';

export interface ProGate {
  isPro: boolean;
  /** Runs `action` for a Pro user, and opens the Paywall for anyone else. */
  withPro(feature: ProFeature, action: () => void): void;
}

/** The one gate for every Pro feature. */
export const useProGate = (): ProGate => {
  const {clock} = useDevice();
  const {open} = useNavigator();
  const entitlement = useStored(state => state.entitlement);
  const withPro = useCallback<ProGate['withPro']>(
    (feature, action) =>
      grantsPro(entitlement, clock.now())
        ? action()
        : open('Paywall', {feature}),
    [entitlement, clock, open],
  );
  return {isPro: grantsPro(entitlement, clock.now()), withPro};
};
