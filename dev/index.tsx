import { createRoot } from 'react-dom/client';

import { launchApp } from './launchApp';
import { PreviewShell } from './shell/PreviewShell';
import { loadStyles } from './styles/loadStyles';

const MIN_SHELL_WIDTH = 820;

const root = createRoot(document.getElementById('root') ?? document.body);

async function startPreview(): Promise<void> {
  await loadStyles();
  const isFramed = window.frameElement !== null;
  document.documentElement.classList.toggle('framed', isFramed);
  if (!isFramed && window.innerWidth >= MIN_SHELL_WIDTH) {
    root.render(<PreviewShell />);
  } else {
    await launchApp(root);
  }
}

startPreview().catch((error: unknown) => {
  console.error(error);
  root.render(
    <p className="launch-message" role="alert">
      {String(error)}
    </p>,
  );
});
