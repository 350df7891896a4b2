import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { useTheme } from '../hooks/useTheme';

export function RouteIllustration() {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={200} height={114} viewBox="0 0 200 114">
        <Ellipse cx={100} cy={57} rx={100} ry={56} fill={colors.brandTint} />
        <Path
          d="M42 83C64 78 68 48 92 47C116 46 126 60 142 55C152 52 156 44 160 37"
          fill="none"
          stroke={colors.text}
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray="1.5 10"
        />
        <Circle cx={30} cy={83} r={9.5} fill={colors.card} stroke={colors.text} strokeWidth={5} />
        <Rect x={156} y={13} width={24} height={24} rx={8} fill={colors.brand} stroke={colors.text} strokeWidth={4} />
      </Svg>
    </View>
  );
}
