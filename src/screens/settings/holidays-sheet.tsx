import { ChoiceField } from '@/components/form/choice-field';
import { useForm } from '@/components/form/use-form';
import { useSheets } from '@/components/sheet/sheet-host';
import { changeSettings } from '@/store/commands/setup';
import { useHousehold } from '@/store/hooks';

import { REGION_OPTIONS } from '../schedule/shift-fields';
import { FormSheet } from '../shared/form-sheet';
import { useActions } from '../shared/use-actions';

export function HolidaysSheet() {
  const { holidays } = useHousehold().settings;
  const { close } = useSheets();
  const { save } = useActions();
  const form = useForm({
    initial: { holidays },
    parse: (values) => changeSettings(values),
    onSubmit: (command) => save(command, 'Bank holidays saved.').then(close),
  });
  return (
    <FormSheet title="Bank holidays" form={form}>
      <ChoiceField
        label="Where is your bank?"
        options={REGION_OPTIONS}
        hint="Bills and pay that move off weekends move off these days too."
        {...form.field('holidays')}
      />
    </FormSheet>
  );
}
