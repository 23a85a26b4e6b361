import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { radius, useColors } from '@/components/theme';

import { BillDrawing } from './bill-drawing';

interface Props {
  text: string;
  /** From 0 to 1, once it is known. */
  done?: number;
  onCancel: () => void;
}

export function ProgressStep({ text, done, onCancel }: Props) {
  const { accent, well } = useColors();
  const percent = Math.round((done ?? 0) * 100);
  return (
    <Screen title="Scan bill" onBack={onCancel}>
      <Card>
        <BillDrawing />
        <Text variant="strong" center role="status" aria-live="polite">
          {text}
        </Text>
        <View style={styles.gauge}>
          {done === undefined ? (
            <ActivityIndicator aria-label={text} color={accent} />
          ) : (
            <View
              role="progressbar"
              aria-label={text}
              aria-valuemin={0}
              aria-valuemax={100}
              aria-valuenow={percent}
              style={[styles.bar, { backgroundColor: well }]}
            >
              <View style={[styles.bar, { backgroundColor: accent, width: `${percent}%` }]} />
            </View>
          )}
        </View>
        {/* Not in the footer, where the second half of a double tap on "Read bill" would land on it. */}
        <Button kind="secondary" label="Cancel" onPress={onCancel} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  gauge: { height: 24, justifyContent: 'center' },
  bar: { height: 8, borderRadius: radius.round },
});
