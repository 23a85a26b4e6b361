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
      <Text color="muted">
        {after !== undefined && `${format.money(before)} → `}
        <Amount cents={after ?? before} />
      </Text>
    </Line>
  );
}
