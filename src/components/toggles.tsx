import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Row } from './row';
import { radius, useColors } from './theme';

interface Props {
  title: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it is one large target with one label. */
export function SwitchRow({ title, detail, value, onChange }: Props) {
  const colors = useColors();
  const track = {
    backgroundColor: value ? colors.accent : colors.outline,
    alignItems: value ? 'flex-end' : 'flex-start',
  } as const;
  return (
    <Row
      role="switch"
      aria-checked={value}
      title={title}
      detail={detail}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, track]}>
          <View style={[styles.thumb, { backgroundColor: colors.card }]} />
        </View>
      }
    />
  );
}

export function CheckRow({ title, detail, value, onChange, aside }: Props & { aside?: ReactNode }) {
  const colors = useColors();
  const box = value
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.outline };
  return (
    <Row
      role="checkbox"
      aria-checked={value}
      title={title}
      detail={detail}
      value={aside}
      onPress={() => onChange(!value)}
      leading={
        <View style={[styles.box, box]}>{value && <Icon glyph={Check} color="onAccent" size={17} />}</View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radius.round },
  thumb: { width: 23, height: 23, borderRadius: radius.round },
  box: {
    width: 25,
    height: 25,
    borderRadius: 7,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
