import {
  getEventTotals,
  getPlannedQty,
  getUncountedQty,
  RETURN_CONDITIONS,
} from '../events/counts';
import { getLineName } from '../events/lineDetails';
import type { EventLine } from '../schema';
import { joinDetails } from '../text';
import {
  listConditionColumns,
  listConditionMetrics,
  renderConditionCells,
} from './conditions';
import { describeShortDelivery } from './delivery';
import { buildEvidence } from './evidence';
import { html } from './html';
import { LAYOUT } from './layout';
import { buildEventNotes } from './notes';
import { buildItemRow, buildTable, buildTotalRow } from './table';
import type {
  Block,
  ReportContent,
  ReportInput,
  ReportTemplate,
  TableColumn,
} from './types';

/** In CSS pixels. Four fit across a page. */
const PHOTO_WIDTH = 156;

const COLUMNS: TableColumn[] = [
  { label: 'Item' },
  { label: 'Planned', width: LAYOUT.countColumnWidth },
  { label: 'Loaded', width: LAYOUT.countColumnWidth },
  ...listConditionColumns(RETURN_CONDITIONS),
];

function buildRow(line: EventLine, input: ReportInput): Block {
  const { event, itemsById, formatter, pageFormat } = input;
  const uncountedQty = event.status === 'returning' ? getUncountedQty(line) : 0;
  const remarks = [
    describeShortDelivery(line, formatter),
    uncountedQty > 0 && `${formatter.formatNumber(uncountedQty)} not counted`,
  ];
  return buildItemRow(
    {
      name: getLineName(event, line, itemsById),
      remark: joinDetails(remarks),
      cells: html`<td>${formatter.formatNumber(getPlannedQty(line))}</td>
        <td>${formatter.formatNumber(line.loadedQty)}</td>
        ${renderConditionCells(line, RETURN_CONDITIONS, formatter)}`,
    },
    COLUMNS,
    pageFormat,
  );
}

function buildContent(input: ReportInput): ReportContent {
  const { event, formatter } = input;
  const totals = getEventTotals(event);
  const plannedText = formatter.formatNumber(
    event.lines.reduce((sum, line) => sum + getPlannedQty(line), 0),
  );
  const loadedText = formatter.formatNumber(totals.loadedQty);

  return {
    metrics: [
      { label: 'Planned', value: plannedText },
      { label: 'Loaded', value: loadedText },
      ...listConditionMetrics(totals, RETURN_CONDITIONS, formatter),
    ],
    blocks: [
      ...buildEventNotes(input),
      ...buildTable(
        {
          columns: COLUMNS,
          groups: [{ rows: event.lines.map(line => buildRow(line, input)) }],
          totalRow: buildTotalRow(
            html`<td>Total</td>
              <td>${plannedText}</td>
              <td>${loadedText}</td>
              ${renderConditionCells(totals, RETURN_CONDITIONS, formatter)}`,
          ),
        },
        input.pageFormat,
      ),
      ...buildEvidence(event.lines, PHOTO_WIDTH, input),
    ],
  };
}

/** The event's notes, every line with its counts, and the evidence. */
export const EVENT_RECORD: ReportTemplate = {
  imageEdge: 400,
  listPhotos: ({ event }) => event.lines.flatMap(line => line.photos),
  buildContent,
};
