import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@app/components/Button';
import { FieldError } from '@app/components/FieldError';
import { Screen, type ScreenLayoutProps } from '@app/components/Screen';

/** What the import screen passes to each step. */
export interface StepProps extends Pick<
  ScreenLayoutProps,
  'headerLeft' | 'headerRight'
> {
  errorMessage?: string;
}

interface StepScreenProps
  extends StepProps, Pick<ScreenLayoutProps, 'title' | 'children'> {
  action?: ButtonProps;
}

/** Keeps a step's error beside its button, where scrolling cannot hide it. */
export function StepScreen({
  errorMessage,
  action,
  ...props
}: StepScreenProps): ReactElement {
  const footer = (errorMessage ?? action) && (
    <>
      <FieldError message={errorMessage} />
      {action && <Button {...action} />}
    </>
  );
  return <Screen {...props} footer={footer} />;
}
