import type { Formatter } from '../formatter';
import { STATUS_LABELS } from '../labels';
import type { RentalEvent } from '../schema';
import { html, type Markup } from './html';
import { renderImage } from './images';
import { estimateTextHeight, LAYOUT, TEXT_STYLES } from './layout';
import { getContentSize } from './pageFormat';
import { joinBlocks } from './pagination';
import type { Block, Metric, ReportInput } from './types';

interface Detail {
  label: string;
  lines: string[];
}

function listDetails(event: RentalEvent, formatter: Formatter): Detail[] {
  const startText = formatter.formatFullDate(event.startDate);
  const endText = `to ${formatter.formatFullDate(event.endDate)}`;
  const details = [
    event.startDate === event.endDate
      ? { label: 'Date', lines: [startText] }
      : { label: 'Dates', lines: [startText, endText] },
    { label: 'Customer', lines: [event.customerName, event.customerContact] },
    { label: 'Venue', lines: [event.venue] },
    { label: 'Status', lines: [STATUS_LABELS[event.status]] },
  ];
  return details
    .map(({ label, lines }) => ({
      label,
      lines: lines.flatMap(line => line || []),
    }))
    .filter(detail => detail.lines.length > 0);
}

function buildLetterhead(title: string, input: ReportInput): Block {
  const { businessName, logo, formatter, generatedAt, pageFormat } = input;
  const nameWidth =
    getContentSize(pageFormat).width -
    LAYOUT.logoWidth -
    LAYOUT.reportTitleWidth -
    2 * LAYOUT.columnGap;
  const nameHeight = estimateTextHeight(
    businessName,
    TEXT_STYLES.heading,
    nameWidth,
  );
  const isBranded = businessName !== '' || logo !== undefined;

  return {
    height: Math.max(LAYOUT.logoHeight, nameHeight) + LAYOUT.groupGap + 2,
    markup: html`<header class="columns letterhead">
      ${logo && renderImage(logo, 'Logo', { width: LAYOUT.logoWidth, height: LAYOUT.logoHeight })}
      ${isBranded && html`<div class="fill heading"><bdi>${businessName}</bdi></div>`}
      <div class="${isBranded && 'report-title'}">
        <div class="heading accent">${title}</div>
        <div class="label">
          Generated ${formatter.formatTimestamp(generatedAt)}
        </div>
      </div>
    </header>`,
  };
}

function buildEventSummary({
  event,
  formatter,
  pageFormat,
}: ReportInput): Block {
  const { width } = getContentSize(pageFormat);
  const details = listDetails(event, formatter);
  const detailWidth = width / details.length - LAYOUT.columnGap;
  const detailHeights = details.map(({ lines }) =>
    lines.reduce(
      (sum, line) =>
        sum + estimateTextHeight(line, TEXT_STYLES.body, detailWidth),
      TEXT_STYLES.small.lineHeight,
    ),
  );

  return {
    height:
      LAYOUT.columnGap +
      LAYOUT.paragraphGap +
      estimateTextHeight(event.name, TEXT_STYLES.title, width) +
      Math.max(...detailHeights),
    markup: html`<h1><bdi>${event.name}</bdi></h1>
      <div class="columns">
        ${details.map(
          ({ label, lines }) =>
            html`<div class="fill">
              <div class="label">${label}</div>
              ${lines.map(line => html`<div><bdi>${line}</bdi></div>`)}
            </div>`,
        )}
      </div>`,
  };
}

function renderMetric({ label, value, condition }: Metric): Markup {
  return html`<div class="metric">
    <b class="${condition}">${value}</b>
    <div class="label">${label}</div>
  </div>`;
}

function buildMetrics(metrics: Metric[]): Block {
  return {
    height: LAYOUT.columnGap + LAYOUT.metricHeight,
    markup: html`<div class="metrics">${metrics.map(renderMetric)}</div>`,
  };
}

/** Builds the top of the first page. */
export function buildHeader(
  title: string,
  metrics: Metric[],
  input: ReportInput,
): Block {
  return joinBlocks(
    buildLetterhead(title, input),
    buildEventSummary(input),
    metrics.length > 0 && buildMetrics(metrics),
  );
}
