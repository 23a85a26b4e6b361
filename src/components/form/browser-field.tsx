import { type ComponentProps, type ReactNode, useState } from 'react';

import { fontFamily, useColors } from '../theme';
import { useLater } from '../use-later';
import { Field, InputBox, type ValueProps } from './field';

interface Props extends ValueProps<string> {
  input: ComponentProps<'input'>;
  /** Shown in the input's place until that has the focus. */
  cover?: ReactNode;
}

/** A field around one of the browser's own inputs. For the web only. */
export function BrowserField({ value, onChange, onBlur, input, cover, ...field }: Props) {
  const { card: background, text: color } = useColors();
  const [focused, setFocused] = useState(false);
  // The browser is slow to build one, and nobody sees a covered one yet.
  const isBuilt = useLater() || !cover;
  const invalid = field.error !== undefined;
  const opacity = cover && !focused ? 0 : 1;
  return (
    <Field {...field}>
      <InputBox focused={focused} invalid={invalid}>
        {cover}
        {isBuilt && (
          <input
            {...input}
            aria-label={field.label}
            aria-invalid={invalid}
            value={value}
            className="filling"
            style={{ opacity, background, color, fontFamily }}
            onChange={(event) => onChange(event.target.value)}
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
}
