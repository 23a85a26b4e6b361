import { SwitchRow } from '@/components/toggles';
import { changeSettings } from '@/store/commands/setup';
import { useHousehold } from '@/store/hooks';

import { useActions } from '../shared/use-actions';

export function AmountsRow({ detail }: { detail: string }) {
  const { save, report } = useActions();
  return (
    <SwitchRow
      title="Show amounts"
      detail={detail}
      value={useHousehold().settings.showAmounts}
      onChange={(showAmounts) => report(save(changeSettings({ showAmounts })))}
    />
  );
}
