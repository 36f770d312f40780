import { LOGO } from '@downstage/core/design';
import Svg, { Path, Rect } from 'react-native-svg';
import { usePalette } from '../../theme';

export function Logo({ size }: { size: number }) {
  const { solid, onSolid } = usePalette();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}>
      <Rect width={LOGO.size} height={LOGO.size} rx={LOGO.cornerRadius} fill={solid} />
      <Path d={LOGO.letter} fill={onSolid} />
      <Path d={LOGO.lines} stroke={solid} strokeWidth={LOGO.lineWidth} strokeLinecap="round" />
    </Svg>
  );
}
