import type { ReactElement } from 'react';

import { GroupedRow } from '@app/components/GroupedRow';
import { GroupedSection } from '@app/components/GroupedSection';
import { IconTile } from '@app/components/IconTile';
import { Notice } from '@app/components/Notice';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useFormatter } from '@app/hooks/useFormatter';
import { useAppSelector } from '@app/redux/hooks';
import { SIZES } from '@app/theme/tokens';

import type { InspectedBackup } from '../inspectBackup';
import { selectRecordCounts } from '../selectors';
import { BackupContents } from './BackupContents';

interface ImportPreviewProps {
  backup: InspectedBackup;
  /** Says what happens to the data on the phone. */
  consequence: string;
}

export function ImportPreview({
  backup,
  consequence,
}: ImportPreviewProps): ReactElement {
  const { formatCount, formatTimestamp } = useFormatter();
  const currentCounts = useAppSelector(selectRecordCounts);
  useAnnouncement('The backup is ready to restore.');

  return (
    <>
      <GroupedSection>
        <GroupedRow
          isProminent
          leading={
            <IconTile icon="folder-zip-outline" size={SIZES.thumbnail} />
          }
          title={backup.records.settings.businessName || 'Bunting backup'}
          subtitle={`Exported ${formatTimestamp(backup.exportedAt)}`}
        />
      </GroupedSection>
      {backup.missingPhotoCount > 0 && (
        <Notice
          icon="image-off-outline"
          tone="warning"
          message={`${formatCount(backup.missingPhotoCount, 'photo is', 'photos are')} missing from this backup. Everything else can be restored.`}
        />
      )}
      <BackupContents
        counts={backup.counts}
        replacedCounts={currentCounts}
        footer={consequence}
      />
    </>
  );
}
