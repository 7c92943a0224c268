import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * Puts its children at opposite ends of a line, and on separate lines when they do not fit. A child
 * with `grow basis-1/2` wraps its own text first, down to that share of the width.
 */
export function WrappingRow({ className = '', ...viewProps }: ViewProps): ReactElement {
  return (
    <View
      className={`flex-row flex-wrap content-center items-center justify-between gap-x-3 ${className}`}
      {...viewProps}
    />
  );
}
