import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './button';
import { CardSlice } from './card';
import { AboveKeyboard, Scroller } from './host/host';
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

interface ListProps<Item> extends FrameProps {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** Names the filter. A new one draws its first rows before the rest. */
  view?: string;
  empty?: ReactElement;
  onEndReached?: () => void;
}

/** As many as a tall phone shows. */
const FIRST_ROWS = 10;

/** A screen that ends in a list of any length. Its children stand above the list. */
export function ListScreen<Item>({
  items,
  keyOf,
  renderRow,
  view,
  empty,
  onEndReached,
  children,
  ...frame
}: ListProps<Item>) {
  const isSettled = useDeferredValue(view) === view;
  return (
    <Frame {...frame}>
      <FlatList
        data={isSettled ? items : items.slice(0, FIRST_ROWS)}
        initialNumToRender={FIRST_ROWS}
        keyExtractor={keyOf}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[column, styles.content]}
        windowSize={3}
        maxToRenderPerBatch={5}
        onEndReached={isSettled ? onEndReached : undefined}
        ListEmptyComponent={empty}
        ListHeaderComponent={
          <Column gap="l" style={styles.listHeader}>
            <LargeTitle {...frame} />
            {children}
          </Column>
        }
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === items.length - 1}>
            {renderRow(item)}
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
