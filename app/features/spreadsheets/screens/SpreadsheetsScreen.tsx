import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { GroupedRow } from '@app/components/GroupedRow';
import { GroupedSection } from '@app/components/GroupedSection';
import { IconTile } from '@app/components/IconTile';
import { Screen } from '@app/components/Screen';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { useToast } from '@app/components/ToastProvider';
import { selectActiveItems } from '@app/features/inventory/selectors';
import { useExclusiveTask } from '@app/hooks/useExclusiveTask';
import { useFormatter } from '@app/hooks/useFormatter';
import type { ScreenProps } from '@app/navigation/types';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { useServices } from '@app/services/ServicesContext';
import type { SharedFile } from '@app/services/types';

import { writeInventoryCsv } from '../thunks';

const EXPORT_ERROR = {
  title: 'Couldn’t export',
  message: 'Check that the phone has free space, then try again.',
};

export function SpreadsheetsScreen({
  navigation,
}: ScreenProps<'Spreadsheets'>): ReactElement {
  const dispatch = useAppDispatch();
  const { dialogs, documents, share } = useServices();
  const { formatCount } = useFormatter();
  const showToast = useToast();
  const { isRunning, runTask } = useExclusiveTask();
  const itemCount = useAppSelector(state => selectActiveItems(state).length);
  const subject = itemCount > 0 ? 'inventory' : 'template';

  function exportCsv(sendFile: (file: SharedFile) => Promise<void>): void {
    runTask(() => dispatch(writeInventoryCsv()).then(sendFile)).catch(() =>
      dialogs.showAlert(EXPORT_ERROR),
    );
  }

  async function saveFile(file: SharedFile): Promise<void> {
    if ((await documents.saveDocument(file)) === 'saved') {
      showToast({ message: 'Spreadsheet saved' });
    }
  }

  return (
    <Screen
      title="Spreadsheets"
      headerRight={
        isRunning ? <ActivityIndicator aria-label="Exporting" /> : undefined
      }
    >
      <ScreenScrollView>
        <GroupedSection
          title="Import"
          footer="Add or update items from Excel, Numbers or Google Sheets. You see a preview before anything changes."
        >
          <GroupedRow
            title="Import spreadsheet"
            leading={<IconTile icon="table-arrow-down" />}
            onPress={() => navigation.navigate('SpreadsheetImport')}
          />
        </GroupedSection>
        <GroupedSection
          title="Export as CSV"
          footer={
            itemCount > 0
              ? `The file lists ${formatCount(itemCount, 'item')}, without photos. Edit it and import it again to change many at once.`
              : 'The template has a header for each detail of an item. Fill it in, then import it.'
          }
        >
          <GroupedRow
            title={`Share ${subject}`}
            leading={<IconTile icon="export-variant" tone="success" />}
            onPress={() => exportCsv(share.shareFile)}
          />
          <GroupedRow
            title={`Save ${subject} to files`}
            leading={<IconTile icon="folder-outline" tone="info" />}
            onPress={() => exportCsv(saveFile)}
          />
        </GroupedSection>
      </ScreenScrollView>
    </Screen>
  );
}
