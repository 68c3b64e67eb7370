import type { ReactElement } from 'react';

import { StatusText } from '@app/components/StatusText';
import { useFormatter } from '@app/hooks/useFormatter';
import type { EventLine } from '@data/schema';
import { joinDetails } from '@data/text';

/** A line's photo count and return note, or nothing when it has neither. */
export function EvidenceSummary({
  line,
}: {
  line: EventLine;
}): ReactElement | null {
  const { formatCount } = useFormatter();
  const hasPhotos = line.photos.length > 0;
  const text = joinDetails([
    hasPhotos && formatCount(line.photos.length, 'photo'),
    line.returnNote,
  ]);
  return text === '' ? null : (
    <StatusText
      text={text}
      tone="textSecondary"
      icon={hasPhotos ? 'camera-outline' : 'text'}
      numberOfLines={2}
    />
  );
}
