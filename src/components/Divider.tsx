import { View } from 'react-native';

interface DividerProps {
  /** For use inside a HeroCard. */
  onHero?: boolean;
  className?: string;
}

export function Divider({ onHero, className = '' }: DividerProps) {
  return <View className={`h-px ${onHero ? 'bg-white/10' : 'bg-border'} ${className}`} />;
}
