import { Screen } from '@/components/screen';
import { usePlan } from '@/store/hooks';

import { FigureCard } from './figure-card';
import { NextBills } from './next-bills';
import { PayArrival } from './pay-arrival';
import { QuickActions } from './quick-actions';
import { StagedWhatIfs } from './staged-what-ifs';
import { BackupNudge } from '../backup/backup-nudge';
import { WarningNotice } from '../shared/warning-notice';

export function Home() {
  return (
    <Screen>
      <PayArrival />
      <FigureCard />
      <WarningNotice warning={usePlan().warning} />
      <QuickActions />
      <StagedWhatIfs />
      <NextBills />
      <BackupNudge />
    </Screen>
  );
}
