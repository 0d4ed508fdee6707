import {withChromium} from '../support/chromium';
import {fingersOn, middleOf} from '../support/touch';

const open = withChromium();

test('swiping a row uncovers Delete, which can be undone', async () => {
  const page = await open({camera: 'ALEXA 35'});
  await page.getByRole('tab', {name: 'Kit'}).tap();
  await page.getByRole('button', {name: 'Rigs'}).tap();
  const rigs = page.getByTestId('screen-Rigs');
  const row = await rigs.getByText('ALEXA 35', {exact: true}).boundingBox();
  await page.waitForTimeout(300);

  const fingers = await fingersOn(page);
  await fingers.drag({x: 280, y: middleOf(row).y}, {x: -180, y: 0});
  await rigs.getByText('Delete').tap({timeout: 10000});
  await page.getByRole('button', {name: 'Undo'}).tap();
  await page.getByTestId('gate').waitFor();
  expect(page.errors).toEqual([]);
});
