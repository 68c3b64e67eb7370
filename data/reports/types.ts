import type { Formatter } from '../formatter';
import type { RecordMap } from '../records';
import type { Item, Photo, RentalEvent, ReturnCondition } from '../schema';
import type { Markup } from './html';
import type { PageFormat } from './pageFormat';

export interface EmbeddedImage {
  dataUri: string;
  width: number;
  height: number;
}

/** Hex colors. */
type ReportColors = Record<
  | 'textPrimary'
  | 'textSecondary'
  | 'separator'
  | 'background'
  | 'accent'
  | 'success'
  | 'warning'
  | 'danger'
  | 'missing',
  string
>;

export interface ReportSubject {
  event: RentalEvent;
  itemsById: RecordMap<Item>;
}

export interface ReportInput extends ReportSubject {
  businessName: string;
  logo?: EmbeddedImage;
  /** A photo whose file is unreadable has no entry. */
  imagesByPhotoId: ReadonlyMap<string, EmbeddedImage>;
  /** ISO 8601 */
  generatedAt: string;
  formatter: Formatter;
  pageFormat: PageFormat;
  colors: ReportColors;
}

/** Markup that stays on one page, with an estimate of its height in CSS pixels. */
export interface Block {
  markup: Markup;
  height: number;
  /** Rendered above the block when it starts a page. */
  continuedHeading?: Block;
}

/** A headline number above a report's table. */
export interface Metric {
  label: string;
  value: string;
  condition?: ReturnCondition;
}

export interface TableColumn {
  label: string;
  /** CSS pixels. The item column omits it and takes the remaining width. */
  width?: number;
}

export interface ReportContent {
  metrics: Metric[];
  /** Everything below the header. */
  blocks: Block[];
}

/** What distinguishes one kind of report from the others. */
export interface ReportTemplate {
  /** The long edge, in pixels, at which the photos print sharply. */
  imageEdge: number;
  listPhotos(subject: ReportSubject): Photo[];
  buildContent(input: ReportInput): ReportContent;
}
