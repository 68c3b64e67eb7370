import { getConditionQty, type ReturnCounts } from '../events/counts';
import type { Formatter } from '../formatter';
import { CONDITION_LABELS } from '../labels';
import type { ReturnCondition } from '../schema';
import { html, type Markup } from './html';
import { LAYOUT } from './layout';
import type { Metric, TableColumn } from './types';

export function listConditionColumns(
  conditions: readonly ReturnCondition[],
): TableColumn[] {
  return conditions.map(condition => ({
    label: CONDITION_LABELS[condition],
    width: LAYOUT.countColumnWidth,
  }));
}

export function listConditionMetrics(
  counts: ReturnCounts,
  conditions: readonly ReturnCondition[],
  formatter: Formatter,
): Metric[] {
  return conditions.map(condition => {
    const qty = getConditionQty(counts, condition);
    return {
      label: CONDITION_LABELS[condition],
      value: formatter.formatNumber(qty),
      condition: qty > 0 ? condition : undefined,
    };
  });
}

export function renderConditionCells(
  counts: ReturnCounts,
  conditions: readonly ReturnCondition[],
  formatter: Formatter,
): Markup[] {
  return conditions.map(condition => {
    const qty = getConditionQty(counts, condition);
    return qty === 0
      ? html`<td class="muted">–</td>`
      : html`<td class="${condition}">
          <b>${formatter.formatNumber(qty)}</b>
        </td>`;
  });
}

/** Renders the non-zero counts, such as `2 damaged` and `1 missing`. */
export function renderConditionLabels(
  counts: ReturnCounts,
  conditions: readonly ReturnCondition[],
  formatter: Formatter,
): Markup[] {
  return conditions
    .filter(condition => getConditionQty(counts, condition) > 0)
    .map(condition => {
      const qtyText = formatter.formatNumber(
        getConditionQty(counts, condition),
      );
      return html`<b class="${condition}">${qtyText} ${condition}</b>`;
    });
}
