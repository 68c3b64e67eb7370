import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { Button } from '@app/components/Button';
import { SPACING } from '@app/theme/tokens';

const MAX_UNCOLLAPSED_LENGTH = 300;
const COLLAPSED_LINE_COUNT = 3;

/** Collapses a long note, which would push the availability out of view. */
export function CollapsibleNote({ text }: { text: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > MAX_UNCOLLAPSED_LENGTH;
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
