const {LANDSCAPE, withChromium} = require('../support/chromium');

const open = withChromium();

const openDataRate = async viewport => {
  const page = await open({camera: 'ALEXA 35', pro: 1});
  await page.getByRole('tab', {name: 'Calculators'}).click();
  await page.getByRole('button', {name: 'Data rate and storage'}).click();
  await page.setViewportSize(viewport);
  return page;
};

test('the answer and the last field both show in what a keyboard leaves of a small phone', async () => {
  const viewport = {width: 320, height: 568 - 260};
  const page = await openDataRate(viewport);
  const copies = page.getByRole('textbox', {name: 'Copies'});
  await copies.click();
  await copies.fill('4');

  const answer = await page.getByLabel('Drives: 164.41 TB').boundingBox();
  const field = await copies.boundingBox();
  expect(answer.y).toBeGreaterThan(0);
  expect(answer.y + answer.height).toBeLessThanOrEqual(field.y);
  expect(field.y + field.height).toBeLessThanOrEqual(viewport.height);
  expect(page.errors).toEqual([]);
});

test('in landscape the answer stands beside the fields', async () => {
  const page = await openDataRate(LANDSCAPE);
  const days = page.getByRole('textbox', {name: 'Days'});
  await days.click();

  const answer = await page.getByTestId('headline').boundingBox();
  const field = await days.boundingBox();
  expect(field.x + field.width).toBeLessThanOrEqual(answer.x);
});
