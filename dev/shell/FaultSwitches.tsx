import type { ReactNode } from 'react';

import type { PreviewOptions } from '../previewOptions';

const FAULTS = [
  { label: 'Deny the camera', name: 'camera', value: 'denied' },
  { label: 'Fail writes', name: 'writes', value: 'fail' },
  { label: 'Fail PDFs', name: 'pdf', value: 'fail' },
  { label: 'No free space', name: 'disk', value: 'full' },
] as const;

interface FaultSwitchesProps {
  options: PreviewOptions;
  onChange: (changes: PreviewOptions) => void;
}

export function FaultSwitches({
  options,
  onChange,
}: FaultSwitchesProps): ReactNode {
  return (
    <fieldset>
      <legend>Simulate a problem</legend>
      <div className="switches">
        {FAULTS.map(({ label, name, value }) => (
          <label key={name}>
            {label}
            <input
              type="checkbox"
              role="switch"
              checked={options[name] === value}
              onChange={({ currentTarget }) =>
                onChange({ [name]: currentTarget.checked ? value : undefined })
              }
            />
          </label>
        ))}
      </div>
    </fieldset>
  );
}
