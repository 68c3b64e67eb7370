import type { ReactElement, ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Icon } from '@app/components/Icon';
import { StepperRow } from '@app/components/StepperRow';
import { useServices } from '@app/services/ServicesContext';

interface CheckboxRowProps {
  title: string;
  picture: ReactNode;
  isChecked: boolean;
  onToggle: () => void;
  /** A dimmed row stays selectable. */
  isDimmed?: boolean;
  isDisabled?: boolean;
  stepper?: ReactNode;
  caption?: ReactNode;
  /** Further lines below the caption. */
  children?: ReactNode;
}

export function CheckboxRow({
  title,
  picture,
  isChecked,
  onToggle,
  isDimmed = false,
  isDisabled = false,
  stepper,
  caption,
  children,
}: CheckboxRowProps): ReactElement {
  const { triggerHaptic } = useServices();

  function toggleRow(): void {
    // The keyboard of the search field would cover the screen's actions.
    Keyboard.dismiss();
    triggerHaptic('selection');
    onToggle();
  }

  return (
    <StepperRow
      name={title}
      picture={picture}
      isDimmed={isDimmed}
      leading={
        <Icon
          name={isChecked ? 'check-circle' : 'circle-outline'}
          color={isChecked ? 'accent' : 'textSecondary'}
        />
      }
      stepper={stepper}
      caption={caption}
      touchableProps={{
        role: 'checkbox',
        'aria-checked': isChecked,
        disabled: isDisabled,
        onPress: toggleRow,
      }}
    >
      {children}
    </StepperRow>
  );
}
