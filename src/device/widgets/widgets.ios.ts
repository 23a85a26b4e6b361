import { createWidget } from 'expo-widgets';

import { localInstant } from '@/domain/calendar/day';
import { NOT_SET_UP, type TimelineEntry } from '@/domain/widget/snapshot';

import { IosLayout } from './ios-layout';

/** The name is the one in app.json. */
const widget = createWidget('Payday', IosLayout);

/** Creating the widget has already handed its layout to the extension. */
export function registerWidgets(): void {}

export async function showInWidgets(timeline: TimelineEntry[]): Promise<void> {
  widget.updateTimeline(
    timeline.map(({ day, snapshot }) => ({ date: localInstant(day, 0), props: snapshot })),
  );
}

export async function clearWidgets(): Promise<void> {
  widget.updateSnapshot(NOT_SET_UP);
}
