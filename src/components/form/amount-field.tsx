import { StyleSheet } from 'react-native';

import { toggleSign } from '@/domain/money/parse-amount';

import { useFormat } from '../format';
import { Text } from '../text';
import { radius, space, useColors } from '../theme';
import { Touchable } from '../touchable';
import { TextField, type TextFieldProps } from './text-field';

interface Props extends TextFieldProps {
  /** Adds a +/− key, which the decimal pad on iOS lacks. */
  signed?: boolean;
}

export function AmountField({ signed, ...field }: Props) {
  const { prefix, suffix, hasCents, decimalMark } = useFormat().style;
  const colors = useColors();
  const symbol = (text: string) =>
    text !== '' && (
      <Text aria-hidden color={field.value ? 'text' : 'muted'} style={styles.digits}>
        {text.trim()}
      </Text>
    );
  const signKey = signed && (
    <Touchable
      aria-label="Switch between plus and minus"
      style={[styles.signKey, { backgroundColor: colors.softAccent }]}
      onPress={() => field.onChange(toggleSign(field.value))}
    >
      <Text variant="strong" color="accent">
        +/−
      </Text>
    </Touchable>
  );
  return (
    <TextField
      inputMode="decimal"
      placeholder={hasCents ? `0${decimalMark}00` : '0'}
      style={[styles.digits, styles.input]}
      before={
        <>
          {signKey}
          {symbol(prefix)}
        </>
      }
      after={symbol(suffix)}
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  digits: { fontSize: 28, lineHeight: 36, fontWeight: '600' },
  input: { paddingVertical: 11 },
  signKey: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.s,
    marginLeft: -5,
    marginRight: space.s,
  },
});
