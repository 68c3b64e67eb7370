import { convertAmountToCents } from '../amounts';
import { CONDITIONS } from '../conditions/pending';
import {
  getConditionQty,
  getCountedQty,
  getEventTotals,
} from '../events/counts';
import { getLineName, getLineValue } from '../events/lineDetails';
import type { EventLine, RentalEvent } from '../schema';
import { joinSentences } from '../text';
import {
  listConditionColumns,
  listConditionMetrics,
  renderConditionCells,
} from './conditions';
import { buildEvidence } from './evidence';
import { html, type Markup } from './html';
import { buildFootnote } from './notes';
import { buildItemRow, buildTable, buildTotalRow } from './table';
import type {
  Block,
  ReportContent,
  ReportInput,
  ReportSubject,
  ReportTemplate,
  TableColumn,
} from './types';

/** In CSS pixels. Two fit across a page, and three down it. */
const PHOTO_WIDTH = 288;

const COLUMNS: TableColumn[] = [
  { label: 'Item' },
  ...listConditionColumns(CONDITIONS),
  { label: 'Value each', width: 96 },
  { label: 'Replacement value', width: 128 },
];

/** Returns the lines with dirty, damaged or missing units. */
export function listAffectedLines(event: RentalEvent): EventLine[] {
  return event.lines.filter(line =>
    CONDITIONS.some(condition => getConditionQty(line, condition) > 0),
  );
}

/** Dirty units need no replacement. */
function getReplacementQty(line: EventLine): number {
  return line.damagedQty + line.missingQty;
}

/** Returns `undefined` when the line has no replacement value. */
function getReplacementCents(
  line: EventLine,
  { event, itemsById }: ReportSubject,
): number | undefined {
  const value = getLineValue(event, line, itemsById);
  return value === undefined
    ? undefined
    : convertAmountToCents(value) * getReplacementQty(line);
}

function renderValueCells(line: EventLine, input: ReportInput): Markup {
  const replacementQty = getReplacementQty(line);
  const cents = getReplacementCents(line, input);
  if (replacementQty === 0 || cents === undefined) {
    return html`<td class="muted">–</td>
      <td class="muted">${replacementQty === 0 ? '–' : 'Value not set'}</td>`;
  }
  return html`<td>
      ${input.formatter.formatMoney(cents / replacementQty / 100)}
    </td>
    <td>${input.formatter.formatMoney(cents / 100)}</td>`;
}

function buildRow(line: EventLine, input: ReportInput): Block {
  const { event, itemsById, formatter, pageFormat } = input;
  return buildItemRow(
    {
      name: getLineName(event, line, itemsById),
      remark: `${formatter.formatNumber(line.qty)} sent`,
      cells: [
        renderConditionCells(line, CONDITIONS, formatter),
        renderValueCells(line, input),
      ],
    },
    COLUMNS,
    pageFormat,
  );
}

function describeTotal(
  unvaluedCount: number,
  { event, formatter }: ReportInput,
): string {
  const totals = getEventTotals(event);
  const uncountedQty = totals.qty - getCountedQty(totals);
  const sentences = [
    'Replacement values cover damaged and missing units only.',
    unvaluedCount > 0 &&
      `The total leaves out ${formatter.formatCount(unvaluedCount, 'item')} with no value set.`,
    uncountedQty > 0 &&
      `${formatter.formatCount(uncountedQty, 'unit is', 'units are')} not counted yet.`,
    'This report is a record, not an invoice.',
  ];
  return joinSentences(sentences);
}

function buildContent(input: ReportInput): ReportContent {
  const { event, formatter } = input;
  const lines = listAffectedLines(event);
  const totals = getEventTotals(event);
  const lineCents = lines
    .filter(line => getReplacementQty(line) > 0)
    .map(line => getReplacementCents(line, input));
  const knownCents = lineCents.filter(cents => cents !== undefined);
  const unvaluedCount = lineCents.length - knownCents.length;
  const totalText =
    unvaluedCount > 0 && knownCents.length === 0
      ? 'Not set'
      : formatter.formatMoney(
          knownCents.reduce((sum, cents) => sum + cents, 0) / 100,
        );

  return {
    metrics: [
      ...listConditionMetrics(totals, CONDITIONS, formatter),
      { label: 'Replacement value', value: totalText },
    ],
    blocks: [
      ...buildTable(
        {
          columns: COLUMNS,
          groups: [{ rows: lines.map(line => buildRow(line, input)) }],
          totalRow: buildTotalRow(
            html`<td>Total</td>
              ${renderConditionCells(totals, CONDITIONS, formatter)}
              <td colspan="2">${totalText}</td>`,
          ),
        },
        input.pageFormat,
      ),
      buildFootnote(describeTotal(unvaluedCount, input), input.pageFormat),
      ...buildEvidence(lines, PHOTO_WIDTH, input),
    ],
  };
}

/** What came back dirty, damaged or missing. It omits the private notes. */
export const CUSTOMER_REPORT: ReportTemplate = {
  imageEdge: 800,
  listPhotos: ({ event }) =>
    listAffectedLines(event).flatMap(line => line.photos),
  buildContent,
};
