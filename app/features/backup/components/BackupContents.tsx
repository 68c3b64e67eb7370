import type { ReactElement } from 'react';

import { GroupedRow } from '@app/components/GroupedRow';
import { GroupedSection } from '@app/components/GroupedSection';
import type { IconName } from '@app/components/Icon';
import { IconTile } from '@app/components/IconTile';
import { useFormatter } from '@app/hooks/useFormatter';
import type { Tone } from '@app/theme/tokens';
import type { RecordCounts } from '@data/backup/recordCounts';

const ROWS: {
  field: keyof RecordCounts;
  title: string;
  icon: IconName;
  tone: Tone;
}[] = [
  {
    field: 'itemCount',
    title: 'Items',
    icon: 'archive-outline',
    tone: 'accent',
  },
  {
    field: 'eventCount',
    title: 'Events',
    icon: 'calendar-check-outline',
    tone: 'info',
  },
  {
    field: 'kitCount',
    title: 'Kits',
    icon: 'package-variant-closed',
    tone: 'warning',
  },
  {
    field: 'photoCount',
    title: 'Photos',
    icon: 'image-outline',
    tone: 'missing',
  },
];

interface BackupContentsProps {
  counts: RecordCounts;
  /** What the phone holds now, when the backup is about to replace it. */
  replacedCounts?: RecordCounts;
  footer: string;
}

export function BackupContents({
  counts,
  replacedCounts,
  footer,
}: BackupContentsProps): ReactElement {
  const { formatNumber } = useFormatter();
  return (
    <GroupedSection title="In this backup" footer={footer}>
      {ROWS.map(({ field, title, icon, tone }) => (
        <GroupedRow
          key={field}
          leading={<IconTile icon={icon} tone={tone} />}
          title={title}
          subtitle={
            replacedCounts?.[field]
              ? `Replaces ${formatNumber(replacedCounts[field])} on this phone`
              : undefined
          }
          value={formatNumber(counts[field])}
        />
      ))}
    </GroupedSection>
  );
}
