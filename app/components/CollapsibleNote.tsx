import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@app/theme/tokens';

import { AppText } from './AppText';
import { Button } from './Button';

const MAX_UNCOLLAPSED_LENGTH = 160;
const COLLAPSED_LINE_COUNT = 3;

/** Collapses a long note, which would push the rest of the screen out of view. */
export function CollapsibleNote({ text }: { text: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    text.length > MAX_UNCOLLAPSED_LENGTH ||
    text.split('\n').length > COLLAPSED_LINE_COUNT;
  return (
    <View>
      <AppText
        variant="callout"
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </AppText>
      {isLong && (
        <Button
          variant="text"
          label={isExpanded ? 'Show less' : 'Show more'}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    alignSelf: 'flex-start',
    marginLeft: -SPACING.xs,
    marginBottom: -SPACING.md,
  },
});
