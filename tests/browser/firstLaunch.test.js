import {LANDSCAPE, withChromium} from '../support/chromium';

const open = withChromium();

test.each([
  ['a small phone', {width: 320, height: 568}],
  ['a phone on its side', LANDSCAPE],
])(
  'first launch on %s leads to a rig that survives a reload',
  async (_, viewport) => {
    const page = await open({}, {viewport});
    const press = name => page.getByRole('button', {name}).first().tap();
    await press(/^Off$/);
    await page.getByLabel('Search cameras').fill('mini lf');
    await press('ALEXA Mini LF');
    await press('Open Gate');
    await page.waitForFunction(() =>
      localStorage.getItem('toolkit.rigs')?.includes('Mini LF'),
    );

    await page.reload();
    // 2·atan(36.7 / 70), for the Mini LF's open gate on the first rig's 35 mm.
    expect(await page.getByTestId('readout-angle').innerText()).toMatch(
      /55\.3°/,
    );
    expect(page.errors).toEqual([]);
  },
);
