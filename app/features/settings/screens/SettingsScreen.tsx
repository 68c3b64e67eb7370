import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@app/components/AppText';
import { GroupedRow } from '@app/components/GroupedRow';
import { GroupedSection } from '@app/components/GroupedSection';
import { Screen } from '@app/components/Screen';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { Thumbnail } from '@app/components/Thumbnail';
import type { ScreenProps } from '@app/navigation/types';
import { useAppSelector } from '@app/redux/hooks';
import { selectSettings } from '@app/redux/selectors';
import { useServices } from '@app/services/ServicesContext';
import { SPACING } from '@app/theme/tokens';

import { DataSection } from '../components/DataSection';
import { InventorySection } from '../components/InventorySection';
import { PreferencesSection } from '../components/PreferencesSection';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { appVersion } = useServices();
  const { businessName, logoUri } = useAppSelector(selectSettings);

  return (
    <Screen title="Settings">
      <ScreenScrollView>
        <GroupedSection>
          <GroupedRow
            isProminent
            title={businessName || 'Your business'}
            subtitle="Name and logo on your PDFs"
            leading={
              <Thumbnail
                fileUri={logoUri}
                size={56}
                contentFit="contain"
                placeholderIcon="storefront-outline"
              />
            }
            onPress={() => navigation.navigate('BusinessEditor')}
          />
        </GroupedSection>
        <InventorySection />
        <PreferencesSection />
        <DataSection />
        <AppText variant="caption" color="textSecondary" style={styles.version}>
          Bunting {appVersion}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { marginTop: SPACING.xl, textAlign: 'center' },
});
