const {withChromium} = require('../support/chromium');

const open = withChromium();

const openSun = async ({lat, lon, now, ...phone}) => {
  const page = await open(
    {camera: 'ALEXA 35', pro: 1},
    {
      geolocation: {latitude: lat, longitude: lon},
      permissions: ['geolocation'],
      before: fresh => fresh.clock.setSystemTime(new Date(now)),
      ...phone,
    },
  );
  await page.getByRole('tab', {name: 'Sun'}).click();
  await page.getByText('Your position').waitFor();
  return page;
};

const drag = async (page, from, to) => {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, {steps: 12});
  await page.mouse.up();
};

const middleOf = async locator => {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
};

test('a day with a clock change reads the same whatever zone the phone is in', async () => {
  const readings = [];
  for (const timezoneId of [
    'America/New_York',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
  ]) {
    // Havana's clocks skip midnight on the day that New York's skip 02:00.
    const page = await openSun({
      lat: 23.133,
      lon: -82.383,
      now: '2027-03-14T07:30Z',
      timezoneId,
    });
    readings.push(await page.getByTestId('screen-Sun').innerText());
    await page.close();
  }
  const [first, ...others] = readings.map(text =>
    // The readouts move on with the clock.
    text.replace(/03:3\d[^]*Timeline/, ''),
  );
  expect(first).toContain('America/Havana (UTC−4)');
  expect(first).toContain('Sun 14 Mar 2027');
  expect(first).toMatch(/Sunrise\s+07:39/);
  expect(others).toEqual([first, first]);
});

test('the scrubber, the pin and the plain ground all follow a drag', async () => {
  const page = await openSun({lat: 0, lon: 10, now: '2027-03-20T08:00Z'});
  const slider = page.getByRole('slider');
  const noon = await middleOf(slider);
  await drag(page, {...noon, x: 40}, noon);
  expect(await slider.getAttribute('aria-valuetext')).toBe('12:00');

  await page.getByRole('button', {name: 'Map Planner'}).click();
  const pin = page.getByRole('img', {name: /^Pin/});
  const from = await middleOf(pin);
  await drag(page, from, {x: from.x + 100, y: from.y});
  // At zoom 14 the world is 4,194,304 points round, so 100 are 0.0086°.
  await page.getByRole('button', {name: /^0° N, 10\.00[78]\d*° E/}).waitFor();

  const dropped = await middleOf(pin);
  await drag(page, {x: 60, y: from.y - 150}, {x: 60, y: from.y - 30});
  const panned = await middleOf(pin);
  expect(panned.x).toBeCloseTo(dropped.x, 0);
  expect(panned.y - dropped.y).toBeGreaterThan(90);

  await page.mouse.click(80, from.y);
  await page.getByRole('button', {name: /^0\.0\d+° N, 9\.99\d*° E/}).waitFor();
  expect((await middleOf(pin)).x).toBeCloseTo(80, 0);

  await page.context().setOffline(true);
  await page.getByText('Offline, search unavailable').waitFor();
  expect(page.errors).toEqual([]);
});
