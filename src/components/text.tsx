import { Text as NativeText, type TextProps } from 'react-native';

import type { Phrase } from '@/domain/phrase';

import { type ColorName, fontFamily, MAX_TEXT_SCALE, type, useColors } from './theme';

export interface Props extends TextProps {
  variant?: keyof typeof type;
  color?: ColorName;
  center?: boolean;
}

/** A line may break between "−" and "$", which would show a debt as a positive amount. */
const keepSigns = (text: string) => text.replace(/ −(?=\D)/g, ' −\u2060');

export function Text({ variant = 'body', color = 'text', center, style, children, ...rest }: Props) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[type[variant], { fontFamily, color: colors[color] }, center && { textAlign: 'center' }, style]}
      {...rest}
    >
      {typeof children === 'string' ? keepSigns(children) : children}
    </NativeText>
  );
}

export function Heading({ level = 2, ...rest }: Props & { level?: 1 | 2 }) {
  return <Text role="heading" aria-level={level} variant={level === 1 ? 'title' : 'heading'} {...rest} />;
}

export function PhraseText({ phrase, ...rest }: Props & { phrase: Phrase }) {
  return (
    <Text {...rest}>
      {phrase.map((part, index) =>
        typeof part === 'string' ? (
          part
        ) : (
          <NativeText key={index} style={{ fontWeight: '700' }}>
            {keepSigns(` ${part.strong}`).slice(1)}
          </NativeText>
        ),
      )}
    </Text>
  );
}
