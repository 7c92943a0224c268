const MIDDLE_FRACTION = 0.56;
const MAX_FRACTION = 0.95;
const MIN_SNAP_DISTANCE = 60;

interface SheetHeights {
  collapsedHeight: number;
  /** The height that shows everything in the sheet. */
  contentHeight: number;
  availableHeight: number;
}

/** The heights at which the map's sheet rests, lowest first. It never rises above its content. */
export function getSnapPoints({
  collapsedHeight,
  contentHeight,
  availableHeight,
}: SheetHeights): number[] {
  const expandedHeight = Math.min(contentHeight, MAX_FRACTION * availableHeight);
  // Measured heights differ by fractions of a point.
  if (expandedHeight <= collapsedHeight + 1) return [collapsedHeight];
  const middleHeight = MIDDLE_FRACTION * availableHeight;
  const hasMiddle =
    middleHeight > collapsedHeight + MIN_SNAP_DISTANCE &&
    middleHeight < expandedHeight - MIN_SNAP_DISTANCE;
  return [collapsedHeight, ...(hasMiddle ? [middleHeight] : []), expandedHeight];
}
