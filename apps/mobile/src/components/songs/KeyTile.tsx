import Music from 'lucide-react-native/icons/music';
import { Glyph, Label, Tile } from '../ui';

export function KeyTile({ name, size = 48 }: { name: string | null; size?: number }) {
  return (
    <Tile size={size} green={name !== null}>
      {name === null ? (
        <Glyph icon={Music} size={size * 0.4} tone="third" />
      ) : (
        <Label variant="lead" tone="green" allowFontScaling={false} style={{ fontSize: size * 0.34 }}>
          {name}
        </Label>
      )}
    </Tile>
  );
}
