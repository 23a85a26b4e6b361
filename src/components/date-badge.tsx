import { View } from 'react-native';

import { civil, type Day } from '@/domain/calendar/day';
import { shortMonthName } from '@/domain/calendar/day-format';

import { Text } from './text';

export function DateBadge({ day, late }: { day: Day; late?: boolean }) {
  const { month, date } = civil(day);
  return (
    <View style={{ alignItems: 'center', minWidth: 32 }}>
      <Text variant="caption" color={late ? 'negative' : 'muted'} style={{ textTransform: 'uppercase' }}>
        {shortMonthName(month)}
      </Text>
      <Text variant="strong" color={late ? 'negative' : 'text'} style={{ fontSize: 19, fontWeight: '700' }}>
        {date}
      </Text>
    </View>
  );
}
