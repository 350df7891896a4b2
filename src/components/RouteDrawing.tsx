import { useId, useMemo, useState } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Svg, { Circle, Defs, Pattern, Polyline, Rect } from 'react-native-svg';
import type { Position } from '../domain/geo';
import { createProjection, getRouteBounds } from '../domain/route';
import { useFormat } from '../hooks/useFormat';
import { useTheme } from '../hooks/useTheme';
import type { RouteMapProps } from '../services/map';
import { AppText } from './AppText';

const PADDING = { horizontal: 32, top: 22, bottom: 40 };
const MIN_SPAN_METERS = 200;
const GRID_SPACING = 16;
const MARKER_BOX_SIZE = 32;
const MAX_SCALE_BAR_WIDTH = 64;
const SCALE_BAR_METERS = [10, 100, 1000, 10_000, 100_000].flatMap((meters) => [meters, 2 * meters, 5 * meters]);

/** Returns the projection that centres the route in the box with north at the top, and its scale. */
function fitRoute(positions: Position[], { width, height }: LayoutRectangle) {
  const { southWest, northEast } = getRouteBounds(positions);
  const project = createProjection({
    lat: (southWest.lat + northEast.lat) / 2,
    lon: (southWest.lon + northEast.lon) / 2,
  });
  const halfSpan = project(northEast);
  const innerHeight = height - PADDING.top - PADDING.bottom;
  const pointsPerMeter = Math.min(
    (width - 2 * PADDING.horizontal) / Math.max(MIN_SPAN_METERS, 2 * halfSpan.x),
    innerHeight / Math.max(MIN_SPAN_METERS, 2 * halfSpan.y),
  );
  function getPoint(position: Position) {
    const { x, y } = project(position);
    return { x: width / 2 + x * pointsPerMeter, y: PADDING.top + innerHeight / 2 - y * pointsPerMeter };
  }
  return { getPoint, pointsPerMeter };
}

function ScaleBar({ pointsPerMeter }: { pointsPerMeter: number }) {
  const { formatInteger, formatWholeKm } = useFormat();
  const meters = SCALE_BAR_METERS.findLast((length) => length * pointsPerMeter <= MAX_SCALE_BAR_WIDTH);
  if (!meters) return null;
  return (
    <View className="absolute bottom-2 right-4 flex-row items-center gap-1.5">
      <AppText variant="smallStrong" color="muted">
        {meters < 1000 ? `${formatInteger(meters)}\u00a0m` : formatWholeKm(meters / 1000)}
      </AppText>
      <View className="h-1.5 border-x-2 border-b-2 border-outline" style={{ width: meters * pointsPerMeter }} />
    </View>
  );
}

/** Draws the route to scale on a plain grid, for builds without a map. It shows no streets. */
export function RouteDrawing({ positions, lines, markers, casingColor }: RouteMapProps) {
  const { colors } = useTheme();
  const gridId = useId();
  const [layout, setLayout] = useState<LayoutRectangle>();
  const fit = useMemo(() => (layout?.width ? fitRoute(positions, layout) : undefined), [positions, layout]);

  function renderLine(linePositions: Position[], color: string, width: number) {
    const points = fit && linePositions.map(fit.getPoint).map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`);
    return (
      <Polyline
        key={color}
        points={points?.join(' ') ?? ''}
        fill="none"
        stroke={color}
        strokeWidth={width}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    );
  }

  return (
    <View aria-hidden style={StyleSheet.absoluteFill} onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={gridId} width={GRID_SPACING} height={GRID_SPACING} patternUnits="userSpaceOnUse">
            <Circle cx={GRID_SPACING / 2} cy={GRID_SPACING / 2} r={1} fill={colors.outline} opacity={0.35} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gridId})`} />
        {fit && renderLine(positions, casingColor, 10)}
        {fit && lines.map((line) => renderLine(line.positions, line.color, 5))}
      </Svg>
      {fit && <ScaleBar pointsPerMeter={fit.pointsPerMeter} />}
      {fit &&
        markers.map(({ key, position, symbol }) => {
          const { x, y } = fit.getPoint(position);
          const box = { width: MARKER_BOX_SIZE, height: MARKER_BOX_SIZE };
          const offset = { left: x - MARKER_BOX_SIZE / 2, top: y - MARKER_BOX_SIZE / 2 };
          return (
            <View key={key} className="absolute items-center justify-center" style={[box, offset]}>
              {symbol}
            </View>
          );
        })}
    </View>
  );
}
