import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Position } from '../domain/geo';
import { cutRoute, decodeRoute } from '../domain/route';
import { useServices } from '../hooks/useRuntime';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { RouteDrawing } from './RouteDrawing';

interface RoutePreviewProps {
  /** An encoded polyline. */
  route: string;
  /** A split point. The route changes its colour there; moving it does not move the map. */
  marker?: Position;
  height?: number;
}

const START_SYMBOL = <View className="h-5 w-5 rounded-full border-[5px] border-route bg-card" />;
const END_SYMBOL = <View className="h-[22px] w-[22px] rounded-[7px] border-[3px] border-card bg-text" />;
const SPLIT_SYMBOL = <View className="h-6 w-6 rounded-full border-4 border-on-brand bg-brand" />;

/** Shows a route on the platform's map or, where there is none, as a drawing. It fills the width of its parent. */
export function RoutePreview({ route, marker, height = 168 }: RoutePreviewProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const RouteMap = useServices().routeMap ?? RouteDrawing;
  const positions = useMemo(() => decodeRoute(route), [route]);
  const [start] = positions;
  const end = positions.at(-1);

  if (!start || !end) {
    return (
      <View className="items-center justify-center bg-inset" style={{ height }}>
        <AppText color="muted">{t('recording.route.empty')}</AppText>
      </View>
    );
  }

  const [firstPart, secondPart] = marker ? cutRoute(positions, marker) : [positions];
  return (
    <View accessible role="img" aria-label={t('recording.route.label')} className="bg-inset" style={{ height }}>
      <RouteMap
        key={route}
        positions={positions}
        lines={[
          { positions: firstPart, color: colors.route },
          ...(secondPart ? [{ positions: secondPart, color: colors.commuteGraph }] : []),
        ]}
        markers={[
          { key: 'start', position: start, symbol: START_SYMBOL },
          { key: 'end', position: end, symbol: END_SYMBOL },
          ...(marker ? [{ key: 'split', position: marker, symbol: SPLIT_SYMBOL }] : []),
        ]}
        casingColor={colors.card}
        isDark={isDark}
      />
    </View>
  );
}
