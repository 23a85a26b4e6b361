import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useSession } from '@/store/session';

export function LoadFailure({ error }: { error: unknown }) {
  const { store } = useSession();
  return (
    <Screen
      title="Your data could not be opened"
      footer={<Button label="Try again" onPress={() => void store.load()} />}
    >
      <Text color="muted">Nothing has been changed or deleted.</Text>
      <Notice tone="error" text={error instanceof Error ? error.message : String(error)} />
    </Screen>
  );
}
