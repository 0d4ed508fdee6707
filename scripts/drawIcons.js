// Redraws the tab icons and the app icon: node scripts/drawIcons.js
const {mkdirSync, readFileSync} = require('node:fs');
const path = require('node:path');
const {chromium} = require('playwright-core');
const {findChromium} = require('./findChromium');

const ROOT = path.join(__dirname, '..');
const IONICONS = path.join(
  ROOT,
  'node_modules/@react-native-vector-icons/ionicons',
);
const TAB_ICONS = ['scan', 'sunny', 'calculator', 'film', 'briefcase'];
const TAB_POINTS = 24;

// Lens Compare: a wide lens's corners around the chosen lens's frame.
// android/app/src/main/res/drawable/ic_launcher_foreground.xml has the same paths.
const APP_ICON = `<svg viewBox="18 18 72 72" style="display:block;background:#000" fill="none">
  <path stroke="#fff" stroke-width="2.5" d="M28,46V38H37M71,38H80V46M80,62V70H71M37,70H28V62"/>
  <path stroke="#ffc107" stroke-width="3.5" d="M38,45H70V63H38Z"/>
  <path stroke="#fff" stroke-width="1.5" d="M50.5,54H57.5M54,50.5V57.5"/>
</svg>`;

const main = async () => {
  const glyphs = require(`${IONICONS}/glyphmaps/Ionicons.json`);
  const font = readFileSync(`${IONICONS}/fonts/Ionicons.ttf`, 'base64');
  const browser = await chromium.launch({executablePath: findChromium()});
  const page = await browser.newPage();
  const draw = async (file, pixels, html) => {
    await page.setViewportSize({width: pixels, height: pixels});
    await page.setContent(`<style>
      @font-face {font-family: icons; src: url(data:font/ttf;base64,${font})}
      body {margin: 0; font: ${pixels}px/1 icons; color: #fff}
    </style>${html}`);
    await page.evaluate(() => document.fonts.ready);
    mkdirSync(path.dirname(path.join(ROOT, file)), {recursive: true});
    // The App Store refuses an icon with an alpha channel.
    const omitBackground = html !== APP_ICON;
    await page.screenshot({path: path.join(ROOT, file), omitBackground});
  };

  for (const name of TAB_ICONS.flatMap(icon => [icon, `${icon}-outline`])) {
    for (const scale of [1, 2, 3]) {
      await draw(
        `device/phone/navigation/icons/${name}${
          scale > 1 ? `@${scale}x` : ''
        }.png`,
        TAB_POINTS * scale,
        `&#${glyphs[name]};`,
      );
    }
  }
  await draw(
    'ios/FilmmakerToolkit/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    1024,
    APP_ICON,
  );
  await browser.close();
};

main();
