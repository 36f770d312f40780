import type { LucideIcon } from 'lucide-react-native';
import { useToneColor, type Tone } from '../../theme';

export type Icon = LucideIcon;

export function Glyph({ icon: Shape, size = 20, tone = 'main' }: { icon: Icon; size?: number; tone?: Tone }) {
  return <Shape size={size} color={useToneColor(tone)} />;
}
