import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { GroupedRow } from '@app/components/GroupedRow';
import { GroupedSection } from '@app/components/GroupedSection';
import { IconTile } from '@app/components/IconTile';
import { useFormatter } from '@app/hooks/useFormatter';
import { useAppSelector } from '@app/redux/hooks';
import { selectSettings } from '@app/redux/selectors';
import { convertTimestampToDate } from '@data/dates';

export function DataSection(): ReactElement {
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { lastBackupAt } = useAppSelector(selectSettings);

  return (
    <GroupedSection
      title="Your data"
      footer="Bunting never sends your data anywhere. Export a backup to keep a copy somewhere safe."
    >
      <GroupedRow
        title="Export backup"
        subtitle={
          lastBackupAt
            ? `Last exported ${formatDate(convertTimestampToDate(lastBackupAt))}`
            : 'Never exported'
        }
        leading={<IconTile icon="tray-arrow-up" tone="success" />}
        onPress={() => navigation.navigate('BackupExport')}
      />
      <GroupedRow
        title="Import backup"
        leading={<IconTile icon="tray-arrow-down" tone="warning" />}
        onPress={() => navigation.navigate('BackupImport')}
      />
      <GroupedRow
        title="Spreadsheets"
        subtitle="Import or export your inventory"
        leading={<IconTile icon="table" />}
        onPress={() => navigation.navigate('Spreadsheets')}
      />
    </GroupedSection>
  );
}
