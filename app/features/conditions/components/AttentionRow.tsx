import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { useAppSelector } from '@app/redux/hooks';
import type { ConditionRecord } from '@data/schema';

import { selectSourceLine } from '../selectors';
import { ConditionRecordRow } from './ConditionRecordRow';
import { EvidenceSummary } from './EvidenceSummary';

export function AttentionRow({
  record,
}: {
  record: ConditionRecord;
}): ReactElement {
  const navigation = useNavigation();
  const line = useAppSelector(state => selectSourceLine(state, record));
  return (
    <ConditionRecordRow
      record={record}
      onPress={() =>
        navigation.navigate('ConditionResolution', {
          conditionRecordId: record.id,
        })
      }
    >
      {line && <EvidenceSummary line={line} />}
    </ConditionRecordRow>
  );
}
