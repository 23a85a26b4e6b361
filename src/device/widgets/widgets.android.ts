import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import * as z from 'zod/mini';

import { localDay } from '@/domain/calendar/day';
import { type Snapshot, snapshotOn, type TimelineEntry } from '@/domain/widget/snapshot';

import { AndroidLayout } from './android-layout';
import { note } from '../notes';

/** Android has no timeline. It asks for a new picture about every half hour, and the app looks the day up. */
const stored = note('widget', z.array(z.object({ day: z.int(), snapshot: z.custom<Snapshot>() })), []);

const PICTURE_LASTS_MS = 60 * 60_000;

function draw() {
  const timeline = stored.read();
  // A picture drawn before midnight is still up after it, so it takes the next day's figure, never higher.
  const later = snapshotOn(timeline, localDay(new Date(Date.now() + PICTURE_LASTS_MS)));
  const { safeCents, amount, amountLabel } = later;
  return AndroidLayout({ ...snapshotOn(timeline, localDay(new Date())), safeCents, amount, amountLabel });
}

export function registerWidgets(): void {
  registerWidgetTaskHandler(async ({ renderWidget }) => renderWidget(draw()));
}

export async function showInWidgets(timeline: TimelineEntry[]): Promise<void> {
  try {
    stored.write(timeline);
  } finally {
    // The name is the one in app.json. After a failed write this takes the old figure down.
    await requestWidgetUpdate({ widgetName: 'Payday', renderWidget: draw });
  }
}

export const clearWidgets = () => showInWidgets([]);
