import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Line } from './stack';
import { Heading, Text } from './text';
import { radius, space } from './theme';

export function Card({ children }: { children: ReactNode }) {
  return (
    <Column gap="m" ground="card" style={styles.card}>
      {children}
    </Column>
  );
}

/** One row's share of a card, for lists too long to draw whole. */
export function CardSlice({ first, last, children }: { first: boolean; last: boolean; children: ReactNode }) {
  return (
    <Column ground="card" edge="line" style={[styles.slice, first && styles.first, last && styles.last]}>
      {children}
    </Column>
  );
}

/** Rows on one card, with a line between them. */
export function Rows({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children);
  return (
    <Column>
      {Children.map(rows, (row, index) => (
        <CardSlice first={index === 0} last={index === rows.length - 1}>
          {row}
        </CardSlice>
      ))}
    </Column>
  );
}

export function Section({ title, aside, children }: { title: string; aside?: string; children: ReactNode }) {
  return (
    <Column gap="s">
      <Line spread wrap style={styles.header}>
        <Heading variant="label" color="muted">
          {title}
        </Heading>
        {aside !== undefined && (
          <Text variant="label" color="muted">
            {aside}
          </Text>
        )}
      </Line>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.l, padding: space.l },
  slice: { borderTopWidth: 1, overflow: 'hidden' },
  first: { borderTopWidth: 0, borderTopLeftRadius: radius.l, borderTopRightRadius: radius.l },
  last: { borderBottomLeftRadius: radius.l, borderBottomRightRadius: radius.l },
  header: { paddingHorizontal: space.xs },
});
