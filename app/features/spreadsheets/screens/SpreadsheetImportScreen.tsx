import type { ReactElement } from 'react';
import { usePreventRemove } from '@react-navigation/native';

import { HeaderButton } from '@app/components/HeaderButton';
import { useGoBack } from '@app/hooks/useGoBack';

import { FileStep } from '../components/FileStep';
import { MappingStep } from '../components/MappingStep';
import { PreviewStep } from '../components/PreviewStep';
import { ProgressStep } from '../components/ProgressStep';
import { ReportStep } from '../components/ReportStep';
import { SheetStep } from '../components/SheetStep';
import { useSpreadsheetImport } from '../hooks/useSpreadsheetImport';

export function SpreadsheetImportScreen(): ReactElement {
  const goBack = useGoBack();
  const { step, isBusy, errorMessage, ...actions } = useSpreadsheetImport();
  // The write cannot be canceled, and its outcome must be seen.
  usePreventRemove(step.name === 'progress', () => {});

  const cancelButton = <HeaderButton label="Cancel" onPress={goBack} />;
  const stepProps = {
    errorMessage,
    headerLeft: (
      <HeaderButton label="Back" onPress={actions.showPreviousStep} />
    ),
    headerRight: cancelButton,
  };

  switch (step.name) {
    case 'file':
      return (
        <FileStep
          headerLeft={cancelButton}
          errorMessage={errorMessage}
          isBusy={isBusy}
          onChoose={actions.chooseFile}
        />
      );
    case 'sheet':
      return (
        <SheetStep
          {...stepProps}
          file={step.file}
          onChoose={sheet => actions.chooseSheet(step.file, sheet)}
        />
      );
    case 'mapping':
      return (
        <MappingStep
          {...stepProps}
          source={step.source}
          isBusy={isBusy}
          onChange={mapping =>
            actions.changeMapping({ ...step.source, mapping })
          }
          onContinue={() => actions.showPreview(step.source)}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          {...stepProps}
          plan={step.plan}
          onImport={() => actions.startImport(step.source)}
        />
      );
    case 'progress':
      return <ProgressStep fraction={step.fraction} />;
    case 'report':
      return <ReportStep plan={step.plan} onClose={goBack} />;
  }
}
