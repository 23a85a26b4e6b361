// Draws every PNG icon from public/icon.svg.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { launchOptions } from './chromium.mjs';

const ICONS = { 'assets/icon.png': 1024, 'public/icon-192.png': 192, 'public/icon-512.png': 512 };

const browser = await chromium.launch(launchOptions);
for (const [path, size] of Object.entries(ICONS)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin:0">${readFileSync('public/icon.svg', 'utf8')}`);
  await page.screenshot({ path });
}
await browser.close();
