import { useEffect, useState } from 'react';

import { useAppStore } from '@app/redux/hooks';
import {
  selectFormatter,
  selectItemsById,
  selectSettings,
} from '@app/redux/selectors';
import { useServices } from '@app/services/ServicesContext';
import type { ReportKind } from '@data/reports/reportKind';
import type { RentalEvent } from '@data/schema';

import { createReportPdf, type ReportResult } from '../createReportPdf';

export type ReportState =
  ReportResult | { status: 'creating'; fraction: number };

const INITIAL_STATE: ReportState = { status: 'creating', fraction: 0 };

interface ReportPdf {
  state: ReportState;
  retry: () => void;
}

/** Creates the PDF of `event`, again whenever `event` or `kind` changes. Without `event` it is idle. */
export function useReportPdf(
  event: RentalEvent | undefined,
  kind: ReportKind,
): ReportPdf {
  const services = useServices();
  const store = useAppStore();
  const [attemptCount, setAttemptCount] = useState(1);
  const [state, setState] = useState(INITIAL_STATE);

  useEffect(() => {
    if (!event) {
      return undefined;
    }
    const controller = new AbortController();
    const storeState = store.getState();

    function updateState(newState: ReportState): void {
      if (!controller.signal.aborted) {
        setState(newState);
      }
    }

    createReportPdf(services, {
      kind,
      subject: { event, itemsById: selectItemsById(storeState) },
      settings: selectSettings(storeState),
      formatter: selectFormatter(storeState),
      signal: controller.signal,
      onProgress: fraction => updateState({ status: 'creating', fraction }),
    }).then(updateState, () => updateState({ status: 'failed' }));

    return () => {
      controller.abort();
      setState(INITIAL_STATE);
    };
  }, [services, store, event, kind, attemptCount]);

  return { state, retry: () => setAttemptCount(count => count + 1) };
}
