import { View, type ViewProps } from 'react-native';
import { SHADOWS } from '../constants/theme';

interface CardProps extends ViewProps {
  /** False for content that reaches the edges, such as a map. Default: true. */
  padded?: boolean;
  /** Draws the strong outline of the current step or choice. */
  highlighted?: boolean;
}

export function Card({ padded = true, highlighted, className = '', style, ...viewProps }: CardProps) {
  const borderClassName = highlighted ? 'border-2 border-selected' : 'border border-border';
  return (
    <View
      className={`rounded-card bg-card ${borderClassName} ${padded ? 'p-4' : 'overflow-hidden'} ${className}`}
      style={[SHADOWS.card, style]}
      {...viewProps}
    />
  );
}
