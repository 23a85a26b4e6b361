import { View } from 'react-native';

import type { Cents } from '@/domain/money/money-format';

import { Amount } from './amount';
import { useFormat } from './format';
import { Line } from './stack';
import { Text } from './text';

interface Props {
  label: string;
  before: Cents;
  /** Absent until there is something to preview. */
  after?: Cents;
}

export function BeforeAfter({ label, before, after }: Props) {
  const format = useFormat();
  return (
    <Line accessible spread wrap gap="xs" testID={label}>
      <Text color="muted" style={{ flexShrink: 1 }}>
        {label}
      </Text>
      {/* Two texts, as one would break between a minus sign and its amount. */}
      <View style={{ flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 }}>
        {after !== undefined && <Text color="muted">{`${format.money(before)} → `}</Text>}
        <Amount cents={after ?? before} />
      </View>
    </Line>
  );
}
