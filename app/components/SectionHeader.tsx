import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@app/theme/tokens';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';

interface SectionHeaderProps {
  title: string;
  action?: Pick<
    ButtonProps,
    'label' | 'icon' | 'onPress' | 'accessibilityLabel'
  >;
}

/** The large title above a list, with an optional text button. */
export function SectionHeader({
  title,
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {action && <Button variant="text" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    marginTop: SPACING.md,
    paddingLeft: SPACING.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
