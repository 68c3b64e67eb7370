import type { ReactElement, ReactNode } from 'react';

import { useGoBack } from '@app/hooks/useGoBack';

import { HeaderButton } from './HeaderButton';
import { Screen, type ScreenLayoutProps } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

export interface EditorLayoutProps {
  title: string;
  onSave: () => void;
  isSaveDisabled?: boolean;
  children: ReactNode;
}

/** A modal form with Cancel and Save. `useEditor` supplies its behavior. */
export function EditorScreen({
  title,
  onSave,
  isSaveDisabled,
  footer,
  children,
}: EditorLayoutProps & Pick<ScreenLayoutProps, 'footer'>): ReactElement {
  const goBack = useGoBack();
  return (
    <Screen
      title={title}
      footer={footer}
      headerLeft={<HeaderButton label="Cancel" onPress={goBack} />}
      headerRight={
        <HeaderButton
          isPrimary
          label="Save"
          isDisabled={isSaveDisabled}
          onPress={onSave}
        />
      }
    >
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}
