import type { ReactElement } from 'react';
import {
  StyleSheet,
  type TextInputProps,
  useWindowDimensions,
  View,
} from 'react-native';

import { SPACING, TYPOGRAPHY } from '@app/theme/tokens';

import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { FieldError } from './FieldError';
import { StatusText } from './StatusText';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Hides the label where the section's title already names the field. */
  isLabelHidden?: boolean;
  error?: string;
  /** A caution that does not prevent saving. */
  warning?: string;
}

const VERTICAL_PADDING = 10;

/**
 * A labeled row of a `GroupedSection`. It has no `maxLength`, which would
 * silently cut pasted text; the rule reports the limit instead.
 */
export function TextField({
  label,
  isLabelHidden = false,
  error,
  warning,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const labelHeight = isLabelHidden
    ? SPACING.xs
    : TYPOGRAPHY.caption.lineHeight * Math.min(fontScale, 2);

  return (
    <View>
      {!isLabelHidden && (
        <AppText
          aria-hidden
          variant="caption"
          color={error ? 'danger' : 'textSecondary'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
      {/* The input lies over the label, so that the whole row is its touch target. */}
      <AppTextInput
        aria-label={label}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { paddingTop: VERTICAL_PADDING + labelHeight + 2 },
        ]}
      />
      <FieldError message={error} />
      {warning && (
        <View style={styles.warning}>
          <StatusText text={warning} tone="warning" icon="alert" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: VERTICAL_PADDING,
    left: SPACING.lg,
    right: SPACING.lg,
    pointerEvents: 'none',
  },
  input: { paddingHorizontal: SPACING.lg, paddingBottom: VERTICAL_PADDING },
  warning: { paddingHorizontal: SPACING.lg, paddingBottom: VERTICAL_PADDING },
  multiline: { minHeight: 104, maxHeight: 240, textAlignVertical: 'top' },
});
