import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './button';
import { CardSlice } from './card';
import { AboveKeyboard, Scroller } from './host/host';
import type { ListProps } from './host/host-props';
import { List } from './host/list';
import { usePaints } from './paint';
import { Column, Line } from './stack';
import { Heading } from './text';
import { column, space } from './theme';

interface FrameProps {
  title?: string;
  /** Puts the title in a bar with a back button, for a screen above the tabs. */
  onBack?: () => void;
  /** A button beside the title. */
  action?: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A screen without its scrolling. */
export function Frame({ title, onBack, action, footer, children }: FrameProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <AboveKeyboard role="main" style={[styles.fill, usePaints().grounds.background]}>
      <TopInset />
      {onBack && (
        <Line wrap gap="xs" style={[column, styles.bar]}>
          <IconButton label="Back" glyph={ChevronLeft} onPress={onBack} />
          <Heading level={1} variant="heading" style={styles.barTitle}>
            {title}
          </Heading>
          {action}
        </Line>
      )}
      {children}
      {footer ? (
        <Column gap="s" style={[column, styles.footer, { paddingBottom: Math.max(bottom, space.l) }]}>
          {footer}
        </Column>
      ) : null}
    </AboveKeyboard>
  );
}

function TopInset() {
  return <Column style={{ height: useSafeAreaInsets().top }} />;
}

function LargeTitle({ title, onBack, action }: FrameProps) {
  if (title === undefined || onBack) return null;
  return (
    <Line spread wrap style={styles.largeTitle}>
      <Heading level={1} style={styles.shrink}>
        {title}
      </Heading>
      {action}
    </Line>
  );
}

export function Screen({ children, ...frame }: FrameProps) {
  return (
    <Frame {...frame}>
      <Scroller contentStyle={[column, styles.content, styles.spaced]}>
        <LargeTitle {...frame} />
        {children}
      </Scroller>
    </Frame>
  );
}

type ListScreenProps<Item> = FrameProps & Omit<ListProps<Item>, 'header' | 'contentStyle'>;

/** A screen that ends in a list of any length. Its children stand above the list. */
export function ListScreen<Item>(props: ListScreenProps<Item>) {
  const { title, onBack, action, footer, children, renderRow, ...list } = props;
  const frame = { title, onBack, action, footer };
  const last = list.items.length - 1;
  return (
    <Frame {...frame}>
      <List
        {...list}
        contentStyle={[column, styles.content]}
        header={
          <Column gap="l" style={styles.listHeader}>
            <LargeTitle {...frame} />
            {children}
          </Column>
        }
        renderRow={(item, index) => (
          <CardSlice first={index === 0} last={index === last}>
            {renderRow(item, index)}
          </CardSlice>
        )}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  barTitle: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  bar: { justifyContent: 'flex-end', padding: space.s, paddingBottom: 0 },
  largeTitle: { paddingTop: space.s, paddingLeft: space.xs, minHeight: 52 },
  content: { padding: space.l, paddingBottom: 88 },
  spaced: { gap: space.l },
  listHeader: { paddingBottom: space.l },
  footer: { paddingHorizontal: space.l, paddingTop: space.s },
});
