import { readdirSync } from 'node:fs';

// Metro tries every platform's `.ts` before any `.tsx`, so `a.ts` hides `a.android.tsx`. Jest does not.
test('no platform file is hidden by its sibling', () => {
  const files = readdirSync('src', { recursive: true });
  const hiders = files.flatMap((name) => /^(.*)\.(?:ios|android|native|web)\.tsx$/.exec(name)?.[1] ?? []);
  expect(hiders).not.toEqual([]);
  expect(hiders.filter((name) => files.includes(`${name}.ts`))).toEqual([]);
});
