import { pageKey, type StagePage } from '@downstage/core/stage';
import Coffee from 'lucide-react-native/icons/coffee';
import { KeyTile } from '../../../components/songs/KeyTile';
import { Glyph, Tile } from '../../../components/ui';

export function PageTile({ page, size }: { page: StagePage; size: number }) {
  if (page.type === 'song') return <KeyTile name={pageKey(page)} size={size} />;
  return (
    <Tile size={size}>
      <Glyph icon={Coffee} size={size * 0.42} tone="second" />
    </Tile>
  );
}
