import type { Cents } from '@/domain/money/money-format';

import { useFormat } from './format';
import { type Props as TextProps, Text } from './text';

interface Props extends TextProps {
  cents: Cents;
  /** A change rather than a level: it carries its sign, and money out is not an alarm. */
  signed?: boolean;
}

export function Amount({ cents, signed, ...rest }: Props) {
  const format = useFormat();
  const color = signed ? (cents > 0 ? 'accent' : 'text') : cents < 0 ? 'negative' : 'text';
  return (
    <Text variant="strong" color={color} {...rest}>
      {signed ? format.signed(cents) : format.money(cents)}
    </Text>
  );
}
