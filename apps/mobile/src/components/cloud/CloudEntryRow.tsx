import { formatSize } from '@downstage/core/attachments';
import { GAPS } from '@downstage/core/design';
import { fileKindOf, isTooLarge } from '@downstage/core/importing';
import { FILE_TOO_LARGE } from '@downstage/core/records';
import { dotted } from '@downstage/core/text';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import Guitar from 'lucide-react-native/icons/guitar';
import Music from 'lucide-react-native/icons/music';
import { StyleSheet, View } from 'react-native';
import type { CloudEntry } from '../../device/types';
import { Glyph, Label, Tile, Touchable } from '../ui';

export const FILE_ICONS = { chart: Guitar, sheet: FileSpreadsheet, pdf: FileText, mp3: Music };

interface CloudEntryRowProps {
  entry: CloudEntry;
  /** Left out, the row is a button and not a checkbox. */
  checked?: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function CloudEntryRow({ entry, checked, disabled, onPress }: CloudEntryRowProps) {
  const kind = entry.isFolder ? null : fileKindOf(entry.name);
  const tooLarge = kind !== null && isTooLarge(entry);
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      disabled={disabled || tooLarge}
      onPress={onPress}
      style={styles.row}
    >
      <Tile size={40} green={!kind}>
        <Glyph icon={kind ? FILE_ICONS[kind] : Folder} tone={kind ? 'second' : 'green'} />
      </Tile>
      <View style={styles.words}>
        <Label variant="strong" numberOfLines={2}>
          {entry.name}
        </Label>
        {kind && (
          <Label variant="small" tone="third">
            {dotted(formatSize(entry.sizeBytes), tooLarge && FILE_TOO_LARGE)}
          </Label>
        )}
      </View>
      {entry.isFolder && <Glyph icon={ChevronRight} size={18} tone="third" />}
      {checked !== undefined && (
        <Glyph icon={checked ? CircleCheck : Circle} size={22} tone={checked ? 'green' : 'third'} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.medium,
    paddingHorizontal: GAPS.page,
    paddingVertical: GAPS.tight,
  },
  words: { flex: 1, gap: GAPS.hair },
});
