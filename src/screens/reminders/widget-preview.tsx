import { StyleSheet, View } from 'react-native';

import { Column, Line } from '@/components/stack';
import { type Props as TextProps, Text } from '@/components/text';
import { radius, space, useColors } from '@/components/theme';
import type { Snapshot } from '@/domain/widget/snapshot';

/** A widget has a fixed size, so its words shrink and do not wrap. */
function Words(props: TextProps) {
  return <Text color="onFigure" allowFontScaling={false} numberOfLines={1} adjustsFontSizeToFit {...props} />;
}

/** A likeness of the widgets, with today's words in it. */
export function WidgetPreview({ snapshot, withLockScreen }: { snapshot: Snapshot; withLockScreen: boolean }) {
  const { headline, detail, line, badge, badgeLabel, amount, amountLabel, safeCents = 0 } = snapshot;
  const colors = useColors();
  const spoken = `Widget preview: ${line}${amount ? `, ${amount} ${amountLabel}` : ''}`;
  return (
    <Line accessible role="img" aria-label={spoken} wrap style={styles.both}>
      {withLockScreen && (
        <Column gap="s" style={[styles.tile, styles.lock, { backgroundColor: colors.figureWell }]}>
          <Words center style={styles.clock}>
            9:41
          </Words>
          <Line gap="s">
            <View style={[styles.circle, { backgroundColor: colors.figureTrack }]}>
              <Words variant="strong">{badge}</Words>
              <Words variant="caption" style={styles.tight}>
                {badgeLabel}
              </Words>
            </View>
            <Column style={styles.shrink}>
              {amount !== undefined && <Words variant="caption">{line}</Words>}
              <Words variant="strong">{amount ?? headline}</Words>
              <Words variant="caption">{amountLabel ?? detail}</Words>
            </Column>
          </Line>
        </Column>
      )}
      <Column style={[styles.tile, styles.small, { backgroundColor: colors.figure }]}>
        <Words variant="heading">{headline}</Words>
        <Words variant="small" color="onFigureMuted" numberOfLines={2}>
          {detail}
        </Words>
        {amount !== undefined && (
          <View style={styles.amount}>
            <Words variant="heading" color={safeCents < 0 ? 'onFigureNegative' : 'onFigureAccent'}>
              {amount}
            </Words>
            <Words variant="caption" color="onFigureMuted" numberOfLines={2}>
              {amountLabel}
            </Words>
          </View>
        )}
      </Column>
    </Line>
  );
}

const styles = StyleSheet.create({
  both: { justifyContent: 'center' },
  tile: { height: 140, padding: space.m, borderRadius: radius.l, justifyContent: 'center' },
  lock: { flexGrow: 1, flexBasis: 180, alignItems: 'center' },
  small: { width: 140 },
  clock: { fontSize: 40, lineHeight: 46, fontWeight: '600' },
  circle: {
    width: 50,
    height: 50,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tight: { marginTop: -space.xs },
  shrink: { flexShrink: 1 },
  amount: { marginTop: 'auto' },
});
