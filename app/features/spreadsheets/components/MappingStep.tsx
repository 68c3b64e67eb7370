import type { ReactElement } from 'react';

import { GroupedRow } from '@app/components/GroupedRow';
import { GroupedSection } from '@app/components/GroupedSection';
import { IconTile } from '@app/components/IconTile';
import { Notice } from '@app/components/Notice';
import { PickerRow } from '@app/components/PickerRow';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { useFormatter } from '@app/hooks/useFormatter';
import { getExcerpt, readSingleLineText } from '@data/spreadsheets/cells';
import { type Field, FIELD_LABELS, FIELDS } from '@data/spreadsheets/fields';
import {
  assignColumn,
  type ColumnMapping,
  summarizeColumns,
} from '@data/spreadsheets/mapping';

import type { MappedSheet } from '../hooks/useSpreadsheetImport';
import { type StepProps, StepScreen } from './StepScreen';

interface MappingStepProps extends StepProps {
  source: MappedSheet;
  isBusy: boolean;
  onChange: (mapping: ColumnMapping) => void;
  onContinue: () => void;
}

const FIRST_ROW_OPTIONS = [
  { value: 'header', label: 'Headers' },
  { value: 'item', label: 'An item' },
];
const NO_COLUMN = 'none';
/** The id column exists only in an export, where it is always recognized. */
const EDITABLE_FIELDS = FIELDS.filter(field => field !== 'id');

export function MappingStep({
  source: { file, sheet, mapping },
  isBusy,
  onChange,
  onContinue,
  ...props
}: MappingStepProps): ReactElement {
  const { formatNumber } = useFormatter();
  const { columnIndexes, firstRowIndex, hasHeader } = mapping;
  const columns = summarizeColumns(sheet, mapping);
  const options = [
    { value: NO_COLUMN, label: 'None' },
    ...columns.map(({ label }, index) => ({
      value: String(index),
      label: getExcerpt(readSingleLineText(label)),
    })),
  ];
  const hasName = columnIndexes.name !== undefined;
  const isQuantityUnmapped =
    columnIndexes.totalQty === undefined && columns.length > 1;

  function describeColumn(field: Field): string | undefined {
    const column = columns[columnIndexes[field] ?? -1];
    return (
      column && (getExcerpt(readSingleLineText(column.sampleText)) || 'Blank')
    );
  }

  return (
    <StepScreen
      {...props}
      title="Columns"
      action={{
        label: 'Preview import',
        isDisabled: !hasName,
        isBusy,
        onPress: onContinue,
      }}
    >
      <ScreenScrollView>
        <GroupedSection>
          <GroupedRow
            isProminent
            leading={<IconTile icon="table" />}
            title={file.name}
            subtitle={sheet.name}
          />
          <PickerRow
            label={`Row ${formatNumber(firstRowIndex + 1)} holds`}
            options={FIRST_ROW_OPTIONS}
            value={hasHeader ? 'header' : 'item'}
            onChange={value =>
              onChange({ ...mapping, hasHeader: value === 'header' })
            }
          />
        </GroupedSection>
        {!hasName && (
          <Notice
            tone="warning"
            icon="alert"
            message="Choose the column that holds the item names."
          />
        )}
        {hasName && isQuantityUnmapped && (
          <Notice
            tone="warning"
            icon="alert"
            message="No column is marked as the quantity. If your list has one, choose it below."
          />
        )}
        <GroupedSection
          title="Match your columns"
          footer="A new item without a quantity gets 1. Without a category it goes in Other."
        >
          {EDITABLE_FIELDS.map(field => (
            <PickerRow
              key={field}
              label={FIELD_LABELS[field]}
              subtitle={describeColumn(field)}
              options={options}
              value={String(columnIndexes[field] ?? NO_COLUMN)}
              onChange={value =>
                onChange(
                  assignColumn(
                    mapping,
                    field,
                    value === NO_COLUMN ? undefined : Number(value),
                  ),
                )
              }
            />
          ))}
        </GroupedSection>
      </ScreenScrollView>
    </StepScreen>
  );
}
