import type {Device} from '../device/ports/device';
import type {ToolkitStore} from '../store/createStore';
import {withDeadline} from '../store/deadline';
import {rereadEntitlement} from '../store/entitlement';

const START_UP_WAIT_MS = 1000;
// A timer overflows past 24 days, so a longer term is checked daily.
const LONGEST_TIMER_MS = 86400000;

/**
 * Reads the entitlement now, on each return to the app, and when a subscription is due to
 * renew or end. Settles with the first reading, or without it if Billing is slow.
 */
export const followEntitlement = (
  store: ToolkitStore,
  {clock, system}: Device,
): Promise<void> => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let watched = store.getState().entitlement;

  const reread = (): Promise<void> =>
    store.dispatch(rereadEntitlement()).then(waitForExpiry);
  const waitForExpiry = () => {
    clearTimeout(timer);
    watched = store.getState().entitlement;
    if (watched.status === 'pro' && watched.expiresAt) {
      const left = Date.parse(watched.expiresAt) - clock.now();
      timer = setTimeout(reread, Math.min(left, LONGEST_TIMER_MS));
    }
  };

  store.subscribe(
    () => store.getState().entitlement !== watched && waitForExpiry(),
  );
  system.watchForeground(inFront => (inFront ? reread() : clearTimeout(timer)));
  return withDeadline(reread(), START_UP_WAIT_MS).catch(() => {});
};
