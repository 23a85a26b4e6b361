import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/button';
import { Line } from '@/components/stack';
import { Text } from '@/components/text';
import { column, space, useColors } from '@/components/theme';
import { useSession } from '@/store/session';

/** Marks every screen of the sample household, and offers the way out. */
export function SampleFrame({ children }: { children: ReactNode }) {
  const { endSample } = useSession();
  const insets = useSafeAreaInsets();
  return (
    <>
      <View style={{ paddingTop: insets.top, backgroundColor: useColors().warningGround }}>
        <Line gap="xs" style={[column, { paddingLeft: space.l }]}>
          <Text variant="label" color="warning" style={{ flex: 1 }}>
            Sample data. Nothing is saved.
          </Text>
          <Button compact kind="plain" label="Use my own" onPress={endSample} />
        </Line>
      </View>
      <SafeAreaInsetsContext value={{ ...insets, top: 0 }}>{children}</SafeAreaInsetsContext>
    </>
  );
}
