import type { Root } from 'react-dom/client';

import { App } from '@app/App';

import { readPreviewOptions } from './previewOptions';
import { createFaultInjectingServices } from './services/createBrowserServices';
import { openBrowserStorage } from './storage/browserStorage';
import { openFileSystem } from './storage/fileSystem';
import { isDatasetStored, storeDataset } from './storeDataset';
import { suppressDragClicks } from './suppressDragClicks';

/** Stores the dataset that the options name, then renders the app into `root`. */
export async function launchApp(root: Root): Promise<void> {
  const storage = await openBrowserStorage();
  const { dataset, seed = 1 } = readPreviewOptions();
  if (dataset && !(await isDatasetStored(storage, { name: dataset, seed }))) {
    root.render(
      <p className="launch-message" role="status">
        Loading the {dataset} business…
      </p>,
    );
    await storeDataset(storage, { name: dataset, seed });
  }
  const services = createFaultInjectingServices(
    storage,
    await openFileSystem(storage),
  );
  suppressDragClicks();
  root.render(<App services={services} />);
}
