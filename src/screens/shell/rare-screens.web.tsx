import { type ComponentType, lazy, useState } from 'react';

/** A screen that stays out of the first download. */
function later(fetchScreen: () => Promise<ComponentType>) {
  let fetched: ComponentType | undefined;
  const load = async () => ({ default: (fetched = await fetchScreen()) });
  const Awaited = lazy(load);
  function Screen() {
    // A lazy component suspends even when its code is here, and React then holds it back for 300 ms.
    const [Shown] = useState(() => fetched ?? Awaited);
    return <Shown />;
  }
  return { Screen, load };
}

const scan = later(async () => (await import('../scan/scan')).Scan);
const importing = later(async () => (await import('../import/import-screen')).ImportScreen);

export const Scan = scan.Screen;
export const ImportScreen = importing.Screen;

const AFTER_START_MS = 500;

/** Once the figure is up, loads what the first taps would wait for. A tap meets any failure again. */
export function warmUp() {
  setTimeout(
    () =>
      void Promise.allSettled([
        import('../bills/bills'),
        import('../forecast/forecast'),
        import('../settings/settings'),
        import('../activity/activity'),
        import('../series-editor/editor-route'),
        import('../paydays/paydays'),
        scan.load(),
        importing.load(),
      ]),
    AFTER_START_MS,
  );
}
