import type { ReactNode } from 'react';
import type { TextProps, ViewProps } from 'react-native';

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
  onPress: () => void;
}

export type WordsProps = Spoken & { 'aria-level'?: number } & Pick<
    TextProps,
    'style' | 'selectable' | 'numberOfLines' | 'adjustsFontSizeToFit' | 'maxFontSizeMultiplier'
  >;

export interface ScrollerProps {
  contentStyle: ViewProps['style'];
  children: ReactNode;
}
