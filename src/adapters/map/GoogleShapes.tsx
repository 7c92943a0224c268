import { memo, type ReactElement } from 'react';
import { Circle, Polygon, Polyline } from 'react-native-maps';
import { MAP_COLORS, TREE_RADIUS_METERS } from '@/constants/mapStyle';
import { type BaseLayer, getLineWidth, type SceneLine } from '@/domain/map/scene';
import { toCoordinate } from './googleCoordinates';

interface GoogleBaseLayerProps {
  base: BaseLayer;
  metersPerPoint: number;
}

export const GoogleBaseLayer = memo(function GoogleBaseLayer({
  base,
  metersPerPoint,
}: GoogleBaseLayerProps): ReactElement {
  const treeZIndex = base.areas.length;
  return (
    <>
      {base.areas.map(({ id, rings: [outline = [], ...holes], fillColor, outlineColor }, index) => (
        <Polygon
          key={id}
          coordinates={outline.map(toCoordinate)}
          holes={holes.length > 0 ? holes.map((hole) => hole.map(toCoordinate)) : undefined}
          fillColor={fillColor}
          strokeColor={outlineColor ?? fillColor}
          strokeWidth={outlineColor ? 1 : 0}
          zIndex={index}
        />
      ))}
      {base.trees.map((tree, index) => (
        <Circle
          key={index}
          center={toCoordinate(tree)}
          radius={TREE_RADIUS_METERS}
          fillColor={MAP_COLORS.tree}
          strokeColor={MAP_COLORS.tree}
          zIndex={treeZIndex}
        />
      ))}
      <GoogleLines lines={base.lines} metersPerPoint={metersPerPoint} zIndex={treeZIndex + 1} />
    </>
  );
});

interface GoogleLinesProps {
  lines: SceneLine[];
  metersPerPoint: number;
  /** Of the first line. Each later line lies one higher. */
  zIndex: number;
}

export function GoogleLines({ lines, metersPerPoint, zIndex }: GoogleLinesProps): ReactElement {
  return (
    <>
      {lines.map((line, index) => (
        <Polyline
          key={line.id}
          coordinates={line.points.map(toCoordinate)}
          strokeColor={line.color}
          strokeWidth={getLineWidth(line, metersPerPoint)}
          lineCap="round"
          lineJoin="round"
          zIndex={zIndex + index}
        />
      ))}
    </>
  );
}
