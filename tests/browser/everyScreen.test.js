import {readFileSync} from 'node:fs';
import {withChromium} from '../support/chromium';
import {inspect, scaleText} from '../walk/inPage';

const open = withChromium();

const LARGE_TEXT = 1.5;
const IN_LISBON = {
  permissions: ['geolocation'],
  geolocation: {latitude: 38.72, longitude: -9.14},
};

// Each is tapped in turn: a control's name, or its name and the screen that it opens.
const TOUR = [
  ['Off', 'CameraPicker'],
  [/^ALEXA 35\s+14/, 'CameraModes'],
  [/^3.3K/, 'Viewfinder'],
  [/^Change camera/, 'CameraPicker'],
  [/^Custom gate/, 'CustomGate'],
  'Back',
  [/^Compare two/, 'Paywall'],
  /^Buy/,
  /^Compare two/,
  /^ALEXA 35\s+14/,
  /^ALEXA 35 Xtreme/,
  [/^Compare/, 'CameraComparison'],
  'Back',
  'Close',
  [/^Calibrate/, 'Calibration'],
  'Close',
  'Lines',
  'Close',
  /^Shutter/,
  [/^Captures/, 'Captures'],
  [/35 mm/, 'CaptureViewer'],
  [/^Lens Compare/, 'SavedFrameCompare'],
  'Back',
  'Back',
  'Close',
  ['Sun', 'Sun'],
  [/Your position/, 'SunPlaceEditor'],
  'Close',
  [/^Map Planner/, 'MapPlanner'],
  'Back',
  [/^AR Sun/, 'ArSun'],
  'Close',
  [/^Locations/, 'Locations'],
  [/^Add a location/, 'LocationEditor'],
  'Close',
  ['Calculators', 'Calculators'],
  [/^Data rate/, 'Calculator'],
  ['Log', 'Log'],
  ['Edit slate', 'SlateEditor'],
  'Close',
  /^Log take/,
  'Shot Log',
  ['Add take', 'TakeEditor'],
  'Close',
  ['Kit', 'Kit'],
  ['Rigs', 'Rigs'],
  [/^Edit/, 'RigEditor'],
  'Close',
  'Back',
  ['Gear Lists', 'GearLists'],
  ['New gear list', 'GearListEditor'],
  'Close',
  'Back',
  ['Rate Cards', 'RateCards'],
  ['New rate card', 'RateCardEditor'],
  'Close',
  'Back',
  ['Field Guide', 'FieldGuide'],
  [/^Depth of field/, 'GuideArticle'],
  'Back',
  'Back',
  ['Settings', 'Settings'],
  ['Data credits', 'Credits'],
];

const SCREENS = readFileSync('app/screens.ts', 'utf8').match(
  /\w+(?=: \{\s*view)/g,
);

test.each(['light', 'dark'])(
  'every screen fits 320 pt with large text in %s, with each control labelled',
  async colorScheme => {
    const page = await open(
      {},
      {viewport: {width: 320, height: 568}, colorScheme, ...IN_LISBON},
    );
    page.setDefaultTimeout(20000);
    const faults = {};
    const look = async screen => {
      await page.getByTestId(`screen-${screen}`).waitFor();
      await page.waitForTimeout(250);
      await page.evaluate(scaleText, LARGE_TEXT);
      faults[screen] = (await page.evaluate(inspect)).faults;
    };

    await look('Welcome');
    for (const step of TOUR) {
      const [name, screen] = [step].flat();
      const [button, tab, tick] = ['button', 'tab', 'checkbox'].map(role =>
        page.getByRole(role, {name, exact: true}),
      );
      await button.or(tab).or(tick).first().tap();
      if (screen) {
        await look(screen);
      }
    }
    expect(faults).toEqual(
      Object.fromEntries(SCREENS.map(screen => [screen, []])),
    );
    expect(page.errors).toEqual([]);
  },
);
