import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { COLORS } from '../constants/theme';

/** The app icon: a route in the shape of a W. It is the same in both colour schemes. */
export function Logo({ size = 84 }: { size?: number }) {
  const { hero, brand, onHero } = COLORS.light;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={30} fill={hero} />
        <Path
          d="M22 34L36 71L50 44L64 71L78 34"
          fill="none"
          stroke={brand}
          strokeWidth={8.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={22} cy={33} r={6.5} fill={hero} stroke={onHero} strokeWidth={4} />
        <Rect x={70.5} y={25.5} width={15} height={15} rx={4.5} fill={onHero} />
      </Svg>
    </View>
  );
}
