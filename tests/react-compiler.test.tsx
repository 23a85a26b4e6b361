import { Chip } from '@/components/chip';

// Without the compiler, a component that reads something mutable would pass here and go stale in the app.
test('screen tests run the components as React Compiler leaves them', () => {
  expect(String(Chip)).toMatch(/compilerRuntime/i);
});
