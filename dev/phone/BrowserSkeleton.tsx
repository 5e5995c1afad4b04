import type { SkeletonProps } from '../../src/device/native-views';

/** phone.css paints each innermost view in the current text colour. */
export function BrowserSkeleton({ backgroundColor, children }: SkeletonProps) {
  return (
    <div className="skeleton" style={{ color: backgroundColor }}>
      {children}
    </div>
  );
}
