import { type ComponentProps, memo } from 'react';

import { BrowserField } from './browser-field';
import { DateLabel } from './date-label';
import type { ValueProps } from './field';

const INPUT: ComponentProps<'input'> = {
  type: 'date',
  max: '9999-12-31',
  onClick: (event) => event.currentTarget.showPicker?.(),
};

/** The value is YYYY-MM-DD. */
export const DateField = memo(function DateField(field: ValueProps<string>) {
  return <BrowserField input={INPUT} cover={<DateLabel iso={field.value} />} {...field} />;
});
