// Plain elements, whose base classes are in public/index.html. react-native-web's View and Text set up
// gestures, measuring and a paint layer for every element.
import { createElement, type CSSProperties, type MouseEvent } from 'react';
import { StyleSheet } from 'react-native';

import type { BoxProps, ButtonProps, ScrollerProps, WordsProps } from './host-props';
import { MAX_TEXT_SCALE } from '../theme';

/** react-native-web's StyleSheet is also the function that turns styles into classes. */
const resolve = StyleSheet as unknown as (style: unknown) => [string, CSSProperties | null];

function draw(tag: string, base: string, { style, testID, ...attributes }: Record<string, unknown>) {
  const [classes, inline] = resolve(style);
  attributes.className = `${base} ${classes}`;
  if (inline) attributes.style = inline;
  if (testID) attributes['data-testid'] = testID;
  return createElement(tag, attributes);
}

export const drawBox = ({ accessible, ...props }: BoxProps) => draw('div', 'box', props);

export function drawWords(props: WordsProps) {
  const { selectable, numberOfLines, adjustsFontSizeToFit, maxFontSizeMultiplier, ...rest } = props;
  const attributes: Record<string, unknown> = rest;
  if (numberOfLines) attributes.style = [rest.style, { WebkitLineClamp: numberOfLines }];
  // A browser zooms the whole page instead. The limit is for checking a phone's large text in one.
  if (maxFontSizeMultiplier !== MAX_TEXT_SCALE) attributes['data-most-scale'] = maxFontSizeMultiplier;
  return draw('span', numberOfLines ? 'words clamped' : 'words', attributes);
}

// A held Enter clicks again and again, which would pay a bill for months ahead.
addEventListener('keydown', (event) => {
  if (event.repeat && event.key === 'Enter' && event.target instanceof HTMLButtonElement)
    event.preventDefault();
});

export const drawButton = ({ onPress, ...rest }: ButtonProps) =>
  draw('button', 'box', {
    type: 'button',
    onClick: (event: MouseEvent) => onPress(event.detail > 0 ? event : undefined),
    ...rest,
  });

export function Scroller({ contentStyle, children }: ScrollerProps) {
  return <div className="box scroller">{drawBox({ style: contentStyle, children })}</div>;
}

/** A browser makes room for its keyboard by itself. */
export const AboveKeyboard = drawBox;
