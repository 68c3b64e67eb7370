import { css, type Markup } from './html';
import { getContentSize } from './pageFormat';
import { estimateLineCount } from './textMetrics';
import type { ReportInput } from './types';

interface TextStyle {
  fontSize: number;
  lineHeight: number;
}

/** In CSS pixels. Pagination computes heights from these and from `LAYOUT`. */
export const TEXT_STYLES = {
  title: { fontSize: 26, lineHeight: 32 },
  heading: { fontSize: 17, lineHeight: 22 },
  body: { fontSize: 13, lineHeight: 18 },
  small: { fontSize: 11, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export const LAYOUT = {
  sectionGap: 20,
  columnGap: 16,
  cellPadding: 6,
  countColumnWidth: 72,
  logoHeight: 56,
  logoWidth: 150,
  reportTitleWidth: 210,
  metricHeight: 62,
  tableHeaderHeight: 30,
  thumbnailSize: 36,
};

export function estimateTextHeight(
  text: string,
  { fontSize, lineHeight }: TextStyle,
  width: number,
): number {
  return estimateLineCount(text, fontSize, width) * lineHeight;
}

function renderFont({ fontSize, lineHeight }: TextStyle): string {
  return `font-size: ${fontSize}px; line-height: ${lineHeight}px`;
}

// The fixed body width makes WebKit, whose print scale differs from
// Chromium's, shrink the page to the same layout.
export function renderStyles({ colors, pageFormat }: ReportInput): Markup {
  return css`
    * {
      box-sizing: border-box;
      margin: 0;
      padding: 0;
    }
    body {
      width: ${getContentSize(pageFormat).width}px;
      color: ${colors.textPrimary};
      font-family: -apple-system, Roboto, Helvetica, Arial, sans-serif;
      ${renderFont(TEXT_STYLES.body)};
      overflow-wrap: anywhere;
      -webkit-print-color-adjust: exact;
      -webkit-text-size-adjust: none;
    }
    img {
      display: block;
      flex: none;
    }
    h1 {
      margin: ${LAYOUT.sectionGap}px 0 8px;
      ${renderFont(TEXT_STYLES.title)};
      letter-spacing: -0.5px;
    }
    h2,
    .heading {
      ${renderFont(TEXT_STYLES.heading)};
      font-weight: 700;
    }
    h2 {
      padding: 28px 0 8px;
    }
    h3 {
      font-size: 14px;
    }
    .small,
    .label,
    th,
    figcaption {
      ${renderFont(TEXT_STYLES.small)};
    }
    .muted,
    .label,
    th {
      color: ${colors.textSecondary};
    }
    .accent {
      color: ${colors.accent};
    }
    .good {
      color: ${colors.success};
    }
    .dirty {
      color: ${colors.warning};
    }
    .damaged {
      color: ${colors.danger};
    }
    .missing {
      color: ${colors.missing};
    }
    .unbroken {
      break-inside: avoid;
    }
    .new-page {
      break-before: page;
    }
    .columns {
      display: flex;
      gap: ${LAYOUT.columnGap}px;
    }
    .fill {
      flex: 1;
      min-width: 0;
    }
    .letterhead {
      align-items: center;
      padding-bottom: ${LAYOUT.columnGap}px;
      border-bottom: 2px solid ${colors.accent};
    }
    .report-title {
      width: ${LAYOUT.reportTitleWidth}px;
      text-align: right;
    }
    .metrics {
      display: flex;
      gap: 8px;
      margin: ${LAYOUT.sectionGap}px 0;
    }
    .metric {
      flex: 1 1 auto;
      height: ${LAYOUT.metricHeight}px;
      padding: 10px 14px;
      border-radius: 10px;
      background: ${colors.background};
      white-space: nowrap;
    }
    .metric b {
      font-size: 20px;
      line-height: 26px;
    }
    .running-title {
      overflow: hidden;
      white-space: nowrap;
      text-overflow: ellipsis;
    }
    table {
      width: 100%;
      border-spacing: 0;
      table-layout: fixed;
    }
    tr {
      break-inside: avoid;
    }
    th {
      height: ${LAYOUT.tableHeaderHeight}px;
      border-bottom: 1px solid ${colors.textPrimary};
      font-weight: 600;
      text-align: right;
    }
    td {
      padding: ${LAYOUT.cellPadding}px 0;
      border-bottom: 1px solid ${colors.separator};
      text-align: right;
      font-variant-numeric: tabular-nums;
    }
    th:first-child,
    td:first-child {
      text-align: left;
    }
    .group td {
      padding-top: ${LAYOUT.columnGap}px;
      font-weight: 700;
    }
    .total td {
      border-top: 1px solid ${colors.textPrimary};
      border-bottom: 0;
      font-weight: 700;
      white-space: nowrap;
    }
    .item {
      align-items: center;
    }
    .thumbnail {
      flex: none;
      width: ${LAYOUT.thumbnailSize}px;
      height: ${LAYOUT.thumbnailSize}px;
      border-radius: 8px;
      background: ${colors.background};
      object-fit: cover;
    }
    .tick-box {
      display: inline-block;
      width: 20px;
      height: 20px;
      border: 1.5px solid ${colors.textSecondary};
      border-radius: 5px;
      font-weight: 700;
      line-height: 17px;
      text-align: center;
      vertical-align: middle;
    }
    .note {
      margin-top: 4px;
    }
    .footnote {
      margin-top: 8px;
    }
    .evidence {
      margin-bottom: 16px;
    }
    .evidence-title {
      align-items: baseline;
      padding-top: 12px;
      border-top: 1px solid ${colors.separator};
    }
    .photo-row {
      padding-top: 10px;
    }
    figure {
      flex: none;
    }
    .frame {
      display: flex;
      align-items: center;
      justify-content: center;
      margin-bottom: 5px;
      overflow: hidden;
      border-radius: 8px;
      background: ${colors.background};
    }
  `;
}
