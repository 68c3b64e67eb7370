import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@app/theme/tokens';

import { AppText } from './AppText';

/** The small uppercase title above a card. */
export function GroupLabel({ title }: { title: string }): ReactElement {
  return (
    <AppText
      role="heading"
      variant="captionStrong"
      color="textSecondary"
      style={styles.label}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: {
    marginTop: 20,
    marginBottom: 6,
    marginHorizontal: SPACING.lg,
    textTransform: 'uppercase',
  },
});
