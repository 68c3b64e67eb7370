import './PreviewShell.css';

import { type ReactNode, useState } from 'react';

import {
  formatPreviewOptions,
  type PreviewOptions,
  readPreviewOptions,
} from '../previewOptions';
import { dialogs } from '../services/dialogs';
import {
  clearBrowserStorage,
  openBrowserStorage,
} from '../storage/browserStorage';
import { FaultSwitches } from './FaultSwitches';
import { PhoneFrame } from './PhoneFrame';

/** The page of a wide window: the app in a phone frame, beside its controls. */
export function PreviewShell(): ReactNode {
  const [options, setOptions] = useState(readPreviewOptions);
  const [launchCount, setLaunchCount] = useState(0);

  function updateOptions(changes: PreviewOptions): void {
    const nextOptions = { ...options, ...changes };
    history.replaceState(null, '', formatPreviewOptions(nextOptions));
    setOptions(nextOptions);
  }

  async function replaceData(
    dataset: PreviewOptions['dataset'],
  ): Promise<void> {
    const storage = await openBrowserStorage();
    const isConfirmed =
      (await storage.count('rows')) === 0 ||
      (await dialogs.requestConfirmation({
        title: 'Erase the preview’s data?',
        message: 'This removes every item, event and photo in this browser.',
        confirmLabel: 'Erase data',
        isDestructive: true,
      }));
    if (isConfirmed) {
      await clearBrowserStorage(storage);
      updateOptions({ dataset });
      setLaunchCount(launchCount + 1);
    }
  }

  return (
    <main className="shell">
      <PhoneFrame key={launchCount} />
      <div className="controls">
        <h1>Bunting</h1>
        <p>
          Inventory, packing and return checklists for event rentals. This is
          the phone app running in your browser, where its data stays.
        </p>
        <div className="actions">
          <button className="primary" onClick={() => replaceData('sample')}>
            Load sample business
          </button>
          <button onClick={() => replaceData(undefined)}>Reset</button>
        </div>
        <FaultSwitches options={options} onChange={updateOptions} />
      </div>
    </main>
  );
}
