import type { ReactElement, ReactNode } from 'react';
import type { TextProps, ViewProps } from 'react-native';

import type { Spot } from '../double-tap';

export type Spoken = Pick<
  ViewProps,
  | 'role'
  | 'testID'
  | 'aria-label'
  | 'aria-hidden'
  | 'aria-live'
  | 'aria-checked'
  | 'aria-selected'
  | 'aria-expanded'
  | 'aria-valuemin'
  | 'aria-valuemax'
  | 'aria-valuenow'
> & { children?: ReactNode };

/** In a browser, a box holds absolute children only if its style says `position: 'relative'`. */
export type BoxProps = Spoken & Pick<ViewProps, 'style' | 'accessible'>;

export interface ButtonProps extends Spoken, Pick<ViewProps, 'style'> {
  disabled?: boolean;
  onPress: (spot: Spot | undefined) => void;
}

export type WordsProps = Spoken & { 'aria-level'?: number } & Pick<
    TextProps,
    'style' | 'selectable' | 'numberOfLines' | 'adjustsFontSizeToFit' | 'maxFontSizeMultiplier'
  >;

export interface ScrollerProps {
  contentStyle: ViewProps['style'];
  children: ReactNode;
}

/** As many as a tall phone shows. */
export const FIRST_ROWS = 10;

export interface ListProps<Item> extends Pick<ScrollerProps, 'contentStyle'> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item, index: number) => ReactElement;
  /** Names the filter. A new one draws its first rows before the rest. */
  view?: string;
  header: ReactElement;
  empty?: ReactElement;
  onEndReached?: () => void;
}
