import { memo, type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MAP_COLORS } from '@/constants/mapStyle';
import type { Size } from '@/domain/map/camera';
import { type BaseLayer, getLineWidth, type SceneLine } from '@/domain/map/scene';
import type { LatLng } from '@/domain/routing';
import { createPathData, createTreePathData, mergeLines, type WorldPoint } from './svgGeometry';

interface SvgTileProps {
  center: WorldPoint;
  metersPerPoint: number;
  size: Size;
  viewport: Size;
  children: ReactNode;
}

/** Draws part of the world at one resolution, inside a parent where one point is one meter. */
export function SvgTile({
  center,
  metersPerPoint,
  size,
  viewport,
  children,
}: SvgTileProps): ReactElement {
  const widthMeters = size.width * metersPerPoint;
  const heightMeters = size.height * metersPerPoint;
  const viewBox = [
    center.x - widthMeters / 2,
    center.y - heightMeters / 2,
    widthMeters,
    heightMeters,
  ];
  return (
    <View
      style={{
        position: 'absolute',
        left: (viewport.width - size.width) / 2,
        top: (viewport.height - size.height) / 2,
        ...size,
        backgroundColor: MAP_COLORS.background,
        transform: [{ translateX: center.x }, { translateY: center.y }, { scale: metersPerPoint }],
      }}
    >
      <Svg {...size} viewBox={viewBox.join(' ')}>
        {children}
      </Svg>
    </View>
  );
}

interface SvgBaseLayerProps {
  base: BaseLayer;
  origin: LatLng;
  metersPerPoint: number;
}

export const SvgBaseLayer = memo(function SvgBaseLayer({
  base,
  origin,
  metersPerPoint,
}: SvgBaseLayerProps): ReactElement {
  const areas = useMemo(
    () =>
      base.areas.map((area) => ({
        ...area,
        pathData: area.rings.map((ring) => `${createPathData(origin, ring)}Z`).join(''),
      })),
    [base, origin],
  );
  const treePathData = useMemo(() => createTreePathData(origin, base.trees), [base, origin]);
  return (
    <>
      {areas.map(({ id, pathData, fillColor, outlineColor }) => (
        <Path
          key={id}
          testID={id}
          d={pathData}
          fill={fillColor}
          fillRule="evenodd"
          stroke={outlineColor}
          strokeWidth={metersPerPoint}
        />
      ))}
      {treePathData ? <Path d={treePathData} fill={MAP_COLORS.tree} /> : null}
      <SvgLines lines={base.lines} origin={origin} metersPerPoint={metersPerPoint} />
    </>
  );
});

interface SvgLinesProps {
  lines: SceneLine[];
  origin: LatLng;
  metersPerPoint: number;
}

export function SvgLines({ lines, origin, metersPerPoint }: SvgLinesProps): ReactElement {
  const mergedLines = useMemo(() => mergeLines(origin, lines), [lines, origin]);
  return (
    <>
      {mergedLines.map(({ line, pathData }) => (
        <Path
          key={line.id}
          testID={line.id}
          d={pathData}
          fill="none"
          stroke={line.color}
          strokeWidth={getLineWidth(line, metersPerPoint) * metersPerPoint}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </>
  );
}
