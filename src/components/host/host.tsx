// What the design system draws with. Gestures and measuring need React Native's own View instead.
import {
  type GestureResponderEvent,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  View,
} from 'react-native';

import type { BoxProps, ButtonProps, ScrollerProps, WordsProps } from './host-props';

export const drawBox = (props: BoxProps) => <View {...props} />;

export const drawWords = (props: WordsProps) => <Text {...props} />;

/** It is dimmed while pressed or disabled. */
export const drawButton = ({ style, onPress, ...rest }: ButtonProps) => (
  <Pressable
    onPress={(event?: GestureResponderEvent) => onPress(event?.nativeEvent)}
    style={({ pressed }) => [(pressed || rest.disabled) && styles.dimmed, style]}
    {...rest}
  />
);

export function Scroller({ contentStyle, children }: ScrollerProps) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
      {children}
    </ScrollView>
  );
}

export function AboveKeyboard(props: BoxProps) {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.6 } });
