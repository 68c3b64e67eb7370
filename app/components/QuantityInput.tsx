import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import {
  Keyboard,
  Platform,
  type StyleProp,
  type TextStyle,
} from 'react-native';

import { COMPACT_FONT_SCALE } from '@app/theme/tokens';

import { AppTextInput } from './AppTextInput';

interface QuantityInputProps {
  label: string;
  initialValue: number;
  /** Called on each keystroke. An empty field reads as 0. */
  onInput?: (value: number) => void;
  /** Called on unmount with the typed value, unless the field is empty or unchanged. */
  onCommit?: (value: number) => void;
  onBlur: () => void;
  style: StyleProp<TextStyle>;
}

// One digit more than the limit, so that the limit's message can be shown.
const QUANTITY_PATTERN = /^\d{0,6}$/;

/** The focused number field of a `QuantityStepper`. */
export function QuantityInput({
  label,
  initialValue,
  onInput,
  onCommit,
  onBlur,
  style,
}: QuantityInputProps): ReactElement {
  const [initialText] = useState(String(initialValue));
  const [text, setText] = useState(initialText);

  // Unmounting also covers a row that leaves the screen without a blur event.
  const commitText = useEffectEvent(() => {
    if (text !== '' && text !== initialText) {
      onCommit?.(Number(text));
    }
  });
  useEffect(() => () => commitText(), []);

  // Android's back button hides the keyboard without a blur event.
  const endEditing = useEffectEvent(onBlur);
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = Keyboard.addListener('keyboardDidHide', () =>
      endEditing(),
    );
    return () => subscription.remove();
  }, []);

  function handleChangeText(newText: string): void {
    if (QUANTITY_PATTERN.test(newText)) {
      setText(newText);
      onInput?.(Number(newText));
    }
  }

  return (
    <AppTextInput
      autoFocus
      selectTextOnFocus
      aria-label={label}
      inputMode="numeric"
      enterKeyHint="done"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      value={text}
      onChangeText={handleChangeText}
      onBlur={onBlur}
      style={style}
    />
  );
}
