import { View } from 'react-native';

import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { radius, useColors } from '@/components/theme';

export function ReadingProgress({ name, share }: { name: string; share: number }) {
  const { well, accent } = useColors();
  const percent = Math.round(share * 100);
  return (
    <Card>
      <Text variant="strong">Reading {name}</Text>
      <View
        accessible
        role="progressbar"
        aria-label="Reading the file"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={{ backgroundColor: well, borderRadius: radius.round, overflow: 'hidden' }}
      >
        <View style={{ backgroundColor: accent, height: 8, width: `${percent}%` }} />
      </View>
    </Card>
  );
}
