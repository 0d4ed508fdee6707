const {readFileSync} = require('node:fs');
const {LANDSCAPE, PORTRAIT, withChromium} = require('../support/chromium');
const {
  imagePixels,
  measureStage,
  screenshotPixels,
} = require('../support/stageMarks');

const open = withChromium();

const GATE = {width: 20.22, height: 16.95};
const KIT = {gate: '20.22x16.95', lenses: '25,32,50,100', focal: 50, pro: 1};

const button = (page, name) =>
  page.getByRole('button', {name, exact: typeof name === 'string'});

const aim = async (link, viewport = PORTRAIT, deviceScaleFactor = 1) => {
  const page = await open(link, {viewport, deviceScaleFactor});
  await page.locator('[data-testid=feed][data-lens]').waitFor();
  return page;
};

const saved = page =>
  button(page, 'Captures').locator('img').waitFor({state: 'attached'});

const shoot = async page => {
  await page.getByTestId('shutter').click();
  await saved(page);
};

const view = async (page, name) => {
  await button(page, 'Captures').click();
  await button(page, name).click();
};

/** The file that leaves the app. */
const sharedPixels = async page => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Share').click(),
  ]);
  const jpeg = readFileSync(await download.path()).toString('base64');
  return imagePixels(page, `data:image/jpeg;base64,${jpeg}`);
};

/** Each of the picture's four edges, measured by the stage's lanterns, against the lens's own. */
const expectGate = (image, focalMm, squeeze) => {
  const {centre, perTangent} = measureStage(image);
  const across = (GATE.width * squeeze) / 2 / focalMm;
  const down = GATE.height / 2 / focalMm;
  const errors = [
    centre.x / perTangent.x / across,
    (image.width - centre.x) / perTangent.x / across,
    centre.y / perTangent.y / down,
    (image.height - centre.y) / perTangent.y / down,
  ].map(ratio => Math.abs(ratio - 1));
  expect(Math.max(...errors)).toBeLessThan(0.005);
};

test.each([
  ['portrait', 1, PORTRAIT],
  ['portrait', 2, PORTRAIT],
  ['landscape', 1, LANDSCAPE],
  ['landscape', 2, LANDSCAPE],
])(
  'in %s at %i× a photo’s edges are the gate’s, also through another lens',
  async (_, squeeze, viewport) => {
    const page = await aim({...KIT, squeeze}, viewport);
    await shoot(page);
    await view(page, /^Photo/);
    expectGate(await sharedPixels(page), 50, squeeze);

    await button(page, 'Lens Compare on this frame').click();
    await button(page, '100 mm').click();
    await button(page, /^Save the 100 mm/).click();
    await button(page, /is saved as a new capture/).waitFor();
    await button(page, 'Back').click();
    await button(page, 'Previous capture').click();
    expectGate(await sharedPixels(page), 100, squeeze);
    expect(page.errors).toEqual([]);
  },
);

test('a photo taken while the phone changes lens is still true', async () => {
  const page = await aim({...KIT, focal: 32}, LANDSCAPE);
  await page.evaluate(() => {
    document.querySelector('[aria-label="100 mm"]').click();
    setTimeout(
      () => document.querySelector('[data-testid=shutter]').click(),
      30,
    );
  });
  await saved(page);
  await view(page, /^Photo/);
  expectGate(await sharedPixels(page), 100, 1);
});

test('a Lens Compare photo is cropped to the widest lens, even when zoomed in on the longest', async () => {
  const page = await aim({
    ...KIT,
    lenses: '25,32,135,180,250',
    focal: 25,
    compare: 1,
  });
  const chip = await page.getByTestId('lens-group').boundingBox();
  await page.touchscreen.tap(chip.x + chip.width / 2, chip.y + chip.height / 2);
  await button(page, 'All lenses').waitFor();
  await shoot(page);
  await view(page, /^Photo/);
  expectGate(await sharedPixels(page), 25, 1);
});

test('Lens Compare on a saved frame draws a long lens true to the photo', async () => {
  const page = await aim(
    {...KIT, lenses: '50,150', focal: 50, squeeze: 2},
    PORTRAIT,
    3,
  );
  await shoot(page);
  await view(page, /^Photo/);
  await button(page, 'Lens Compare on this frame').click();
  const frame = page.getByTestId('screen-SavedFrameCompare');
  await button(page, '150 mm').click();
  await frame.getByTestId('compare-toggle').click();
  await frame.locator('img').evaluate(image => image.decode());
  const clip = await frame.getByTestId('gate').boundingBox();
  const {centre, perTangent} = measureStage(await screenshotPixels(page));
  const [across, down] = [(GATE.width * 2) / 150, GATE.height / 150];
  const errors = [
    (clip.width * 3) / perTangent.x / across - 1,
    (clip.height * 3) / perTangent.y / down - 1,
    (centre.x / 3 - clip.x) / clip.width - 0.5,
    (centre.y / 3 - clip.y) / clip.height - 0.5,
  ];
  expect(Math.max(...errors.map(Math.abs))).toBeLessThan(0.005);
});

test('a hold records one clip, which plays cropped to the gate', async () => {
  const page = await aim({...KIT, focal: 100, squeeze: 2}, LANDSCAPE, 2);
  await page.getByTestId('shutter').hover();
  await page.mouse.down();
  await page.getByText(/^0:0[3-9]$/).waitFor();
  await page.mouse.up();
  await page.getByText(/^Clip saved/).waitFor();
  await view(page, /^Clip/);
  await page.getByText('1 of 1').waitFor();
  await button(page, 'Play').click();
  await page.waitForFunction(
    () => document.querySelector('video').currentTime > 0,
  );
  await button(page, 'Pause').click();
  await page.getByText(/^Clip saved/).waitFor({state: 'hidden'});
  const clip = await page.getByTestId('cropped-clip').boundingBox();
  const {width, data} = await screenshotPixels(page, {clip});
  // Video blurs the lanterns' rims, so this averages the pink ones, which stand 2 m aside at 24 m.
  const reaches = [];
  for (let at = 0; at < data.length; at += 4) {
    if (data[at] > 225 && data[at + 1] < 150 && data[at + 2] > 185) {
      reaches.push(Math.abs(((at / 4) % width) + 0.5 - width / 2));
    }
  }
  const reach = reaches.reduce((sum, each) => sum + each) / reaches.length;
  const across = (width / reach) * (2 / 24);
  expect(Math.abs(across / ((GATE.width * 2) / 100) - 1)).toBeLessThan(0.01);
  expect(page.errors).toEqual([]);
});

test('captures outlast a reload, and a link leaves them alone', async () => {
  const page = await open({pro: 1});
  await button(page, 'Off').click();
  await button(page, /^ALEXA 35( |,|$)/)
    .first()
    .click();
  await button(page, /^3.3K 6:5/).click();
  await page.locator('[data-testid=feed][data-lens]').waitFor();
  await shoot(page);
  const stored = () =>
    page.evaluate(() =>
      caches
        .open('toolkit.captures')
        .then(cache => cache.keys())
        .then(keys => keys.length),
    );
  expect(await stored()).toBe(4);

  const home = page.url();
  await page.goto(`${home}&gate=36x24`);
  await page.locator('[data-testid=feed][data-lens]').waitFor();
  await shoot(page);
  expect(await stored()).toBe(4);

  await page.goto(home);
  await view(page, /^Photo, ALEXA 35/);
  await page.getByText('1 of 1').waitFor();
  expect((await sharedPixels(page)).width).toBe(1920);
  await button(page, 'Delete').click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Delete'})
    .click();
  await page.getByText('No captures yet').waitFor();
  expect(page.errors).toEqual([]);
});
