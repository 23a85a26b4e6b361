import { Chip } from '../chip';
import type { Choices } from '../segmented';
import { Line } from '../stack';
import { Field, type ValueProps } from './field';

/** One of a few options, all in view. Values are compared by content. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  ...field
}: Choices<Value> & ValueProps<Value>) {
  return (
    <Field {...field}>
      <Line role="radiogroup" aria-label={field.label} gap="s" wrap>
        {options.map((option) => {
          const chosen = JSON.stringify(option.value) === JSON.stringify(value);
          return (
            <Chip
              key={option.label}
              role="radio"
              aria-checked={chosen}
              chosen={chosen}
              label={option.label}
              onPress={() => onChange(option.value)}
            />
          );
        })}
      </Line>
    </Field>
  );
}
