import type { ReactElement } from 'react';

import { GroupedRow } from '@app/components/GroupedRow';
import { GroupedSection } from '@app/components/GroupedSection';
import { IconTile } from '@app/components/IconTile';
import { Notice } from '@app/components/Notice';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useFormatter } from '@app/hooks/useFormatter';
import { SIZES } from '@app/theme/tokens';

import { formatByteCount } from '../diskSpace';
import type { ExportedBackup } from '../exportBackup';
import { BackupContents } from './BackupContents';

interface ExportSummaryProps {
  backup: ExportedBackup;
  isDelivered: boolean;
}

export function ExportSummary({
  backup,
  isDelivered,
}: ExportSummaryProps): ReactElement {
  const formatter = useFormatter();
  const title = isDelivered ? 'Backup exported' : 'Ready to save';
  useAnnouncement(title);

  return (
    <>
      <GroupedSection>
        <GroupedRow
          isProminent
          leading={
            <IconTile
              icon={isDelivered ? 'shield-check-outline' : 'folder-zip-outline'}
              tone={isDelivered ? 'success' : 'accent'}
              size={SIZES.thumbnail}
            />
          }
          title={title}
          subtitle={`${formatter.formatTimestamp(backup.exportedAt)} · ${formatByteCount(backup.byteCount, formatter)}`}
        />
      </GroupedSection>
      {backup.missingPhotoCount > 0 && (
        <Notice
          icon="image-off-outline"
          tone="warning"
          message={`${formatter.formatCount(backup.missingPhotoCount, 'photo is', 'photos are')} no longer on this phone and couldn’t be included.`}
        />
      )}
      <BackupContents
        counts={backup.counts}
        footer="Keep it somewhere other than this phone, such as a cloud drive or a computer. Anyone with the file can read it, including your customers’ details."
      />
    </>
  );
}
