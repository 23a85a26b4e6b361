import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { memo, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { fromIso, localDay, localInstant, toIso } from '@/domain/calendar/day';

import { useFormat } from '../format';
import { useColors } from '../theme';
import { Touchable } from '../touchable';
import { DateLabel, useDateText } from './date-label';
import { Field, InputBox, type ValueProps } from './field';

/** The phone's own picker: a dialog on Android, a calendar under the field on iOS. The value is YYYY-MM-DD. */
export const DateField = memo(function DateField({ value, onChange, ...field }: ValueProps<string>) {
  const { today } = useFormat();
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const shown = localInstant(fromIso(value) ?? today);

  function choose(_event: unknown, date: Date) {
    onChange(toIso(localDay(date)));
  }

  function press() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open({ value: shown, onValueChange: choose });
    // The calendar opens on today and reports changes only, so today could not be chosen otherwise.
    if (value === '') onChange(toIso(today));
    setOpen(!open);
  }

  return (
    <Field {...field} fullWidth={open}>
      <Touchable aria-label={`${field.label}, ${useDateText(value)}`} onPress={press}>
        <InputBox focused={open} invalid={field.error !== undefined}>
          <DateLabel iso={value} />
        </InputBox>
      </Touchable>
      {open && (
        <DateTimePicker value={shown} display="inline" accentColor={colors.accent} onValueChange={choose} />
      )}
    </Field>
  );
});
