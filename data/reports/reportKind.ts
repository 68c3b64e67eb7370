export type ReportKind = 'record' | 'packingList' | 'customerReport';

export const REPORT_TITLES: Record<ReportKind, string> = {
  record: 'Event record',
  packingList: 'Packing list',
  customerReport: 'Return report',
};
