import {memoryStorage} from '../../device/browser/memoryStorage';
import {createPhoneBilling} from '../../device/phone/billing';

const clock = {now: () => Date.parse('2027-03-10T12:00:00Z')};

afterEach(() => {
  global.__DEV__ = true;
});

test('a release build has no store, and ignores what a debug build bought', async () => {
  const storage = memoryStorage();
  expect(
    await createPhoneBilling(storage, clock).purchase('monthly'),
  ).toMatchObject({
    status: 'pro',
    source: 'monthly',
    expiresAt: '2027-04-09T12:00:00.000Z',
  });

  global.__DEV__ = false;
  const billing = createPhoneBilling(storage, clock);
  for (const request of ['getPlans', 'purchase', 'restore']) {
    await expect(billing[request]('lifetime')).rejects.toMatchObject({
      failure: 'unavailable',
    });
  }
  expect(await billing.currentEntitlement()).toMatchObject({
    status: 'free',
    source: 'none',
  });
});
