export type ReportKind = 'record' | 'packingList' | 'customerReport';
