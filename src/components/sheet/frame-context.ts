import { type ComponentType, createContext, type Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

export interface FrameState {
  title: string;
  /** Holds typed text, which a stray tap or swipe must not throw away. */
  dirty: boolean;
}

/** Present inside a sheet. */
export const FrameContext = createContext<{
  describe: (state: FrameState) => void;
  Input: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
} | null>(null);
