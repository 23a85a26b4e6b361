import type { TimelineEntry } from '@/domain/widget/snapshot';

// The web has no widgets. Each phone has a sibling of this file.

/** The widget's code has to be known even when the phone starts the app with no screen. */
export function registerWidgets(): void {}

export async function showInWidgets(_timeline: TimelineEntry[]): Promise<void> {}

export async function clearWidgets(): Promise<void> {}
