import { type CSSProperties, memo, useState } from 'react';

import { fontFamily, radius, space, useColors } from '../theme';
import { useLater } from '../use-later';
import { DateLabel } from './date-label';
import { Field, InputBox, type ValueProps } from './field';

/** The browser's own date input, which shows through once it has the focus. The value is YYYY-MM-DD. */
export const DateField = memo(function DateField({ value, onChange, onBlur, ...field }: ValueProps<string>) {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  // The browser is slow to build it, and nobody sees it yet.
  const isLater = useLater();
  const invalid = field.error !== undefined;
  return (
    <Field {...field}>
      <InputBox focused={focused} invalid={invalid}>
        <DateLabel iso={value} />
        {isLater && (
          <input
            type="date"
            aria-label={field.label}
            aria-invalid={invalid}
            max="9999-12-31"
            value={value}
            style={{ ...cover, opacity: focused ? 1 : 0, background: colors.card, color: colors.text }}
            onChange={(event) => onChange(event.target.value)}
            onClick={(event) => event.currentTarget.showPicker?.()}
            onFocus={() => setFocused(true)}
            onBlur={() => {
              setFocused(false);
              onBlur?.();
            }}
          />
        )}
      </InputBox>
    </Field>
  );
});

const cover: CSSProperties = {
  position: 'absolute',
  inset: 0,
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  padding: `0 ${space.m}px`,
  border: 0,
  borderRadius: radius.m,
  outline: 0,
  fontFamily,
  fontSize: 17,
};
