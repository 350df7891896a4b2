import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface FieldFrameProps {
  label: string;
  /** Leaves the label to screen readers, where a shared heading names the field. */
  hideLabel?: boolean;
  /** Shown below the field while it has no error. */
  hint?: string;
  error?: string;
  /** For layout, such as `flex-1`. */
  className?: string;
}

/** Returns the classes of the box around a field's value. */
export function getFieldBoxClassName(state: { error?: string; isFocused?: boolean; readOnly?: boolean }): string {
  const idleBorder = state.isFocused ? 'border-selected' : 'border-border';
  return `min-h-[54px] flex-row items-center rounded-control border-[1.5px] ${state.error ? 'border-danger' : idleBorder} ${state.readOnly ? 'bg-inset' : 'bg-card'}`;
}

/** The label above a form control, and the hint or error below it. */
export function FieldFrame(props: FieldFrameProps & { children: ReactNode }) {
  const { label, hideLabel, hint, error, className = '', children } = props;

  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View className={`gap-1.5 ${className}`}>
      {!hideLabel && (
        <AppText variant="label" color="muted" className="mt-1 px-1" aria-hidden>
          {label}
        </AppText>
      )}
      {children}
      {error ? (
        <View role="alert" className="flex-row gap-1.5 px-1">
          <Icon name="alert-circle" size={16} color="danger" />
          <AppText variant="caption" color="danger" className="flex-1">
            {error}
          </AppText>
        </View>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="muted" className="px-1">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
