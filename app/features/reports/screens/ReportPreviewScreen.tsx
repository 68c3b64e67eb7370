import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { Button } from '@app/components/Button';
import { HeaderButton } from '@app/components/HeaderButton';
import { MissingRecordScreen } from '@app/components/MissingRecordScreen';
import { Screen } from '@app/components/Screen';
import { SegmentedControl } from '@app/components/SegmentedControl';
import { StatusText } from '@app/components/StatusText';
import { useFormatter } from '@app/hooks/useFormatter';
import { useGoBack } from '@app/hooks/useGoBack';
import type { ScreenProps } from '@app/navigation/types';
import { useAppSelector } from '@app/redux/hooks';
import { selectEvent } from '@app/redux/selectors';
import { COMPACT_FONT_SCALE, SPACING } from '@app/theme/tokens';
import { listAffectedLines } from '@data/reports/customerReport';
import type { ReportKind } from '@data/reports/reportKind';

import { NothingToReport } from '../components/NothingToReport';
import { ReportView } from '../components/ReportView';
import { ShareReportButton } from '../components/ShareReportButton';
import { describeReport } from '../describeReport';
import { useReportPdf } from '../hooks/useReportPdf';

const KIND_OPTIONS: { value: ReportKind; label: string }[] = [
  { value: 'record', label: 'Full record' },
  { value: 'packingList', label: 'Packing list' },
  { value: 'customerReport', label: 'Customer' },
];

export function ReportPreviewScreen({
  navigation,
  route,
}: ScreenProps<'ReportPreview'>): ReactElement {
  const goBack = useGoBack();
  const { eventId, kind } = route.params;
  const formatter = useFormatter();
  const event = useAppSelector(state => selectEvent(state, eventId));
  const isEmpty =
    kind === 'customerReport' &&
    event !== undefined &&
    listAffectedLines(event).length === 0;
  const { state, retry } = useReportPdf(isEmpty ? undefined : event, kind);
  if (!event) {
    return <MissingRecordScreen recordName="event" />;
  }

  const report = state.status === 'created' ? state : undefined;
  const action =
    report || state.status === 'creating' ? (
      <ShareReportButton path={report?.path} />
    ) : (
      <Button label="Try again" onPress={retry} />
    );

  return (
    <Screen
      title="PDF preview"
      headerLeft={<HeaderButton label="Done" onPress={goBack} />}
      footer={!isEmpty && action}
    >
      <View style={styles.header}>
        <SegmentedControl
          label="Kind of PDF"
          options={KIND_OPTIONS}
          value={kind}
          onChange={newKind => navigation.setParams({ kind: newKind })}
        />
        {!isEmpty && (
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {describeReport(kind, event, formatter)}
          </AppText>
        )}
        {report && report.unavailablePhotoCount > 0 && (
          <StatusText
            icon="image-off-outline"
            tone="warning"
            text={`${formatter.formatCount(report.unavailablePhotoCount, 'photo')} couldn’t be included.`}
          />
        )}
      </View>
      <View style={styles.body}>
        {isEmpty ? (
          <NothingToReport event={event} />
        ) : (
          <ReportView state={state} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  body: { flex: 1 },
});
