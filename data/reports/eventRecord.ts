import {
  getEventTotals,
  getPlannedQty,
  getUncountedQty,
  RETURN_CONDITIONS,
} from '../events/counts';
import { getLineName } from '../events/lineDetails';
import type { EventLine } from '../schema';
import {
  listConditionColumns,
  listConditionMetrics,
  renderConditionCells,
} from './conditions';
import { describeShortDelivery } from './delivery';
import { renderEvidence } from './evidence';
import { html } from './html';
import { renderEventNotes } from './notes';
import { LAYOUT } from './styles';
import { buildItemRow, buildTotalRow } from './table';
import type {
  Block,
  ReportContent,
  ReportInput,
  ReportTemplate,
  TableColumn,
} from './types';

const PHOTO_COLUMN_COUNT = 4;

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
      remark: remarks.filter(Boolean).join(' · '),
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
    table: {
      columns: COLUMNS,
      groups: [{ rows: event.lines.map(line => buildRow(line, input)) }],
      footer: buildTotalRow(
        html`<td>Total</td>
          <td>${plannedText}</td>
          <td>${loadedText}</td>
          ${renderConditionCells(totals, RETURN_CONDITIONS, formatter)}`,
      ),
    },
    appendix: html`${renderEventNotes(event.notes)}
    ${renderEvidence(event.lines, PHOTO_COLUMN_COUNT, input)}`,
  };
}

/** Every line with its counts, then the notes and evidence. */
export const EVENT_RECORD: ReportTemplate = {
  imageEdge: 400,
  listPhotos: ({ event }) => event.lines.flatMap(line => line.photos),
  buildContent,
};
