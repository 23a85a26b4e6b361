import { useFormat } from '@/components/format';
import { QuestionSheet } from '@/components/sheet/question-sheet';
import { relativeDay } from '@/domain/calendar/day-format';
import { useHousehold } from '@/store/hooks';

interface Props {
  what: string;
  isOutflow: boolean;
  onAnswer: (inBalance: boolean) => void;
}

export function InBalanceQuestion({ what, isOutflow, onAnswer }: Props) {
  const typed = relativeDay(useHousehold().account.typed.day, useFormat().today);
  return (
    <QuestionSheet
      title="Already in your balance?"
      text={`You typed your balance ${typed}. ${isOutflow ? `Had ${what} already left your account?` : `Had ${what} already come in?`}`}
      answers={[
        { label: 'Yes, it was included', onPress: () => onAnswer(true) },
        { label: isOutflow ? 'No, take it off now' : 'No, add it now', onPress: () => onAnswer(false) },
      ]}
    />
  );
}
