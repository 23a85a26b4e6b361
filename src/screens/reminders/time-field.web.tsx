import { useState } from 'react';

import { Field, InputBox, type ValueProps } from '@/components/form/field';
import { fontFamily, TARGET, useColors } from '@/components/theme';

/** The browser's own time input. The value is HH:mm, or empty while it is incomplete. */
export function TimeField({ value, onChange, onBlur, ...field }: ValueProps<string>) {
  const { text: color } = useColors();
  const [focused, setFocused] = useState(false);
  const invalid = field.error !== undefined;
  return (
    <Field {...field}>
      <InputBox focused={focused} invalid={invalid}>
        <input
          type="time"
          aria-label={field.label}
          aria-invalid={invalid}
          value={value}
          style={{
            flex: 1,
            minHeight: TARGET,
            border: 0,
            outline: 0,
            background: 'none',
            color,
            fontFamily,
            fontSize: 17,
          }}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
      </InputBox>
    </Field>
  );
}
