import type { ReactElement } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { GroupedRow } from '@app/components/GroupedRow';
import { GroupedSection } from '@app/components/GroupedSection';
import { IconTile } from '@app/components/IconTile';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { useAnnouncement } from '@app/hooks/useAnnouncement';

import { type StepProps, StepScreen } from './StepScreen';

interface FileStepProps extends StepProps {
  isBusy: boolean;
  onChoose: () => void;
}

export function FileStep({
  errorMessage,
  isBusy,
  onChoose,
  ...props
}: FileStepProps): ReactElement {
  useAnnouncement(errorMessage);
  const label = errorMessage ? 'Choose another file' : 'Choose file';
  return (
    <StepScreen
      {...props}
      title="Import"
      action={{ label, isBusy, onPress: onChoose }}
    >
      <ScreenScrollView>
        {errorMessage ? (
          <EmptyState
            icon="file-alert-outline"
            tone="danger"
            title="Can’t import this file"
            message={errorMessage}
          />
        ) : (
          <EmptyState
            icon="table-arrow-down"
            title="Bring in your stock list"
            message="Choose an Excel (.xlsx) or CSV file. You see a preview before anything changes."
          />
        )}
        <GroupedSection footer="In Numbers or Google Sheets, export the list as Excel or CSV first.">
          <GroupedRow
            leading={<IconTile icon="table-row" tone="info" />}
            title="One row for each item"
            subtitle="Only a name is needed. Category, quantity, value, tags, location and notes are optional."
          />
          <GroupedRow
            leading={<IconTile icon="sync" tone="success" />}
            title="Same name, same item"
            subtitle="Items you already have are updated. Blank cells change nothing."
          />
        </GroupedSection>
      </ScreenScrollView>
    </StepScreen>
  );
}
