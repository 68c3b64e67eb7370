import { css, type Markup } from './html';
import { LAYOUT, TEXT_STYLES, type TextStyle } from './layout';
import { getContentSize } from './pageFormat';
import type { ReportInput } from './types';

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
      padding: ${LAYOUT.columnGap}px 0 ${LAYOUT.paragraphGap}px;
      ${renderFont(TEXT_STYLES.title)};
      letter-spacing: -0.5px;
    }
    h2,
    .heading {
      ${renderFont(TEXT_STYLES.heading)};
      font-weight: 700;
    }
    h2 {
      padding-top: ${LAYOUT.sectionGap}px;
    }
    h3 {
      ${renderFont(TEXT_STYLES.subheading)};
    }
    p,
    .evidence-title {
      padding-bottom: ${LAYOUT.paragraphGap}px;
    }
    hr {
      height: ${LAYOUT.groupGap + 1}px;
      border: 0;
      border-bottom: 1px solid ${colors.separator};
    }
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
      padding-bottom: ${LAYOUT.groupGap}px;
      border-bottom: 2px solid ${colors.accent};
    }
    .report-title {
      width: ${LAYOUT.reportTitleWidth}px;
      text-align: right;
    }
    .metrics {
      display: flex;
      gap: 8px;
      padding-top: ${LAYOUT.columnGap}px;
    }
    .metric {
      flex: 1 1 auto;
      height: ${LAYOUT.metricHeight}px;
      padding: 8px 14px;
      border-radius: 10px;
      background: ${colors.background};
      white-space: nowrap;
    }
    .metric b {
      font-size: 20px;
      line-height: 26px;
    }
    .running-title {
      height: ${LAYOUT.runningTitleHeight}px;
    }
    .running-title .fill {
      overflow: hidden;
      white-space: nowrap;
      text-overflow: ellipsis;
    }
    table {
      width: 100%;
      border-spacing: 0;
      table-layout: fixed;
    }
    th {
      height: ${LAYOUT.tableHeaderHeight}px;
      border-bottom: 1px solid ${colors.textPrimary};
      padding-bottom: ${LAYOUT.cellPadding}px;
      font-weight: 600;
      text-align: right;
      vertical-align: bottom;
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
    .group-title,
    .notes-label,
    .footnote,
    .evidence-row {
      padding-top: ${LAYOUT.groupGap}px;
    }
    .group-title {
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
    .placeholder {
      fill: none;
      stroke: ${colors.textSecondary};
      stroke-width: 1.25;
      stroke-linejoin: round;
    }
    .checkbox {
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
    .evidence-title b {
      display: inline-block;
      margin-right: ${LAYOUT.groupGap}px;
    }
    figure {
      flex: none;
    }
    .photo-date {
      font-size: 10px;
      white-space: nowrap;
    }
    .frame {
      display: flex;
      align-items: center;
      justify-content: center;
      margin-bottom: ${LAYOUT.paragraphGap}px;
      overflow: hidden;
      border-radius: 8px;
      background: ${colors.background};
    }
  `;
}
