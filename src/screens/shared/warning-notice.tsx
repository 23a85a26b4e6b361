import { useFormat } from '@/components/format';
import { Notice } from '@/components/notice';
import type { Warning } from '@/domain/plan/plan';
import { remedyText, warningPhrase } from '@/domain/plan/wording';
import { useHousehold, usePlan } from '@/store/hooks';

export function WarningNotice({ warning }: { warning: Warning | null }) {
  const format = useFormat();
  const { bufferCents } = useHousehold().settings;
  const awaitingPay = usePlan().unconfirmedPay.length > 0;
  if (!warning) return null;
  return (
    <Notice
      tone="warning"
      text={warningPhrase(warning, awaitingPay, format)}
      detail={remedyText(warning, bufferCents, format)}
    />
  );
}
