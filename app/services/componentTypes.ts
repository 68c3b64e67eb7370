import type { ComponentType, Ref } from 'react';
import type { TextInputProps } from 'react-native';

export interface CameraHandle {
  /** Resolves to the path of a temporary JPEG, which the caller deletes. */
  capturePhoto(options: { isFlashOn: boolean }): Promise<string>;
}

/** The camera image alone. It fills its parent; the app draws the controls. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  /** `capturePhoto` may be called from this point on. */
  onReady: (capabilities: { hasFlash: boolean }) => void;
  /** The device has no camera, or the camera failed. */
  onUnavailable: () => void;
}

/** A compact control that shows a date and opens the system's date picker. */
export interface DatePickerProps {
  accessibilityLabel: string;
  /** `YYYY-MM-DD` */
  value: string;
  /** `value` formatted for the user, for platforms that draw no control. */
  valueText: string;
  minimumDate?: string;
  onChange: (date: string) => void;
}

/** Fills its parent with the pages of a PDF. */
export interface PdfViewProps {
  path: string;
  onError: () => void;
}

export interface NativeComponents {
  CameraView: ComponentType<CameraViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  PdfView: ComponentType<PdfViewProps>;
  /** A text input that moves its enclosing bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
}
