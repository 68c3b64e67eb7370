import type { ReactElement } from 'react';

import { getCellPosition, GroupedCell } from '@app/components/GroupedCell';
import { GroupedRow } from '@app/components/GroupedRow';
import { GroupLabel } from '@app/components/GroupLabel';
import { IconTile } from '@app/components/IconTile';
import { ScreenList } from '@app/components/ScreenList';
import { useFormatter } from '@app/hooks/useFormatter';
import { hasFilledCell, type Sheet } from '@data/spreadsheets/sheet';

import type { SpreadsheetFile } from '../thunks';
import { type StepProps, StepScreen } from './StepScreen';

interface SheetStepProps extends StepProps {
  file: SpreadsheetFile;
  onChoose: (sheet: Sheet) => void;
}

export function SheetStep({
  file,
  onChoose,
  ...props
}: SheetStepProps): ReactElement {
  const { formatCount } = useFormatter();
  return (
    <StepScreen {...props} title="Sheets">
      <ScreenList
        data={file.sheets}
        ListHeaderComponent={
          <GroupLabel title="Which sheet lists your items?" />
        }
        renderItem={({ item: sheet, index }) => (
          <GroupedCell {...getCellPosition(index, file.sheets.length)}>
            <GroupedRow
              leading={<IconTile icon="table" />}
              title={sheet.name}
              subtitle={formatCount(
                sheet.rows.filter(hasFilledCell).length,
                'row',
              )}
              onPress={() => onChoose(sheet)}
            />
          </GroupedCell>
        )}
      />
    </StepScreen>
  );
}
