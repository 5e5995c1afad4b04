import type { ComponentType, ReactElement } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** Epoch milliseconds. */
  value: number;
  /** IANA zone in which `value` is shown and picked. */
  timeZone: string;
  /** `value` as text, for platforms whose picker is a dialog opened from a field. */
  displayValue: string;
  accessibilityLabel: string;
  textColor: string;
  accentColor: string;
  fontFamily: string;
  onChange(value: number): void;
}

export interface SkeletonProps {
  backgroundColor: string;
  highlightColor: string;
  /** Plain `View` elements whose sizes and radii give the placeholder's shapes. */
  children: ReactElement;
}

export interface NativeViews {
  /** An always-mounted control that shows the value and opens the platform's picker. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  Skeleton: ComponentType<SkeletonProps>;
}
