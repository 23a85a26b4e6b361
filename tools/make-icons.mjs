// Draws every PNG icon from public/icon.svg, and the picture in Android's widget picker.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { launchOptions } from './chromium.mjs';
import { resolve } from './expo.mjs';

const icon = readFileSync('public/icon.svg', 'utf8');
const inter = readFileSync(
  resolve('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2'),
  'base64',
);

const NO_GROUND = 'rect { display: none }';
/** Android tints these, and reads only their alpha. */
const ONE_COLOUR = `${NO_GROUND} path, circle { stroke: #fff } circle { opacity: 0.35 }`;
/** A launcher shows the middle two thirds of an adaptive icon. */
const INSET = 'svg { scale: 0.667 }';

const WIDGET = `
  @font-face { font-family: Inter; font-weight: 100 900; src: url(data:font/woff2;base64,${inter}) }
  div { box-sizing: border-box; height: 100vh; padding: 10vh; border-radius: 14vh; background: #0c3b2e;
        color: #c3ddd2; font: 9vh Inter; display: flex; flex-direction: column; justify-content: center }
  b { color: #fff; font-size: 19vh }`;

const PICTURES = [
  { path: 'assets/icon.png', size: 1024 },
  { path: 'public/icon-192.png', size: 192 },
  { path: 'public/icon-512.png', size: 512 },
  { path: 'assets/adaptive-icon.png', size: 1024, css: NO_GROUND + INSET },
  { path: 'assets/monochrome-icon.png', size: 1024, css: ONE_COLOUR + INSET },
  { path: 'assets/notification-icon.png', size: 96, css: `${ONE_COLOUR} svg { scale: 1.45 }` },
  { path: 'assets/splash.png', size: 640, css: 'rect { rx: 50px }' },
  { path: 'assets/widget-preview.png', size: 440, css: WIDGET, html: '<div><b>6 days</b>to payday</div>' },
];

const browser = await chromium.launch(launchOptions);
for (const { path, size, css = '', html = icon } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<style>html { overflow: hidden } body { margin: 0 } ${css}</style>${html}`);
  await page.evaluate('document.fonts.ready');
  await page.screenshot({ path, omitBackground: css !== '' });
}
await browser.close();
