import { readFile } from 'node:fs/promises';

import ICAL from 'ical.js';

import { expect, test } from './fixtures';

test('the web says that it cannot remind, and offers a calendar file with alarms', async ({ app, page }) => {
  await app.onboard();
  await app.addBill('Gas, water; power', '40', '2027-01-09');
  await app.tab('Settings');
  await expect(app.text('A browser cannot schedule notifications.')).toBeVisible();
  await app.tap(/^Reminder time/);
  await app.field('Time').fill('');
  await app.tap('Save');
  await expect(app.text('Choose a time.')).toBeVisible();
  await app.field('Time').fill('18:30');
  await app.tap('Save');
  await expect(app.text(/6:30\sPM/)).toBeVisible();

  const download = page.waitForEvent('download');
  await app.tap(/^Export calendar file/);
  const text = await readFile(await (await download).path(), 'utf8');
  const bill = new ICAL.Component(ICAL.parse(text)).getFirstSubcomponent('vevent');
  expect(bill.getFirstPropertyValue('summary')).toBe('Gas, water; power is due');
  expect(String(bill.getFirstPropertyValue('dtstart'))).toBe('2027-01-09');
  expect(String(bill.getFirstSubcomponent('valarm').getFirstPropertyValue('trigger'))).toBe('-P1DT5H30M');
});

test('the widget preview shows the amount only once that is turned on', async ({ app, page }) => {
  await app.onboard();
  await app.tab('Settings');
  await app.tap(/^Countdown widget/);
  await expect(app.sheet.getByRole('img')).toHaveAccessibleName('Widget preview: 10 days to payday');
  await app.tap('Close');
  await app.press(page.getByRole('switch', { name: /^Show amounts/ }));
  await app.tap(/^Countdown widget/);
  await expect(app.sheet.getByRole('img')).toHaveAccessibleName(/\$450 safe to spend$/);
});
