import { GAPS } from '@downstage/core/design';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph, type Icon } from './Glyph';
import { Label } from './Label';
import { Sheet, type SheetProps } from './Sheet';
import { Touchable } from './Touchable';

export interface MenuAction {
  label: string;
  icon: Icon;
  destructive?: boolean;
  run: () => unknown;
}

type MenuSheetProps = Pick<SheetProps, 'visible' | 'title' | 'onClose'> & { actions: MenuAction[] };

/** The chosen action runs once the sheet has gone, so it may open a picker or another sheet. */
export function MenuSheet({ actions, ...sheet }: MenuSheetProps) {
  const chosen = useRef<MenuAction | null>(null);

  function runChosen() {
    const action = chosen.current;
    chosen.current = null;
    action?.run();
  }

  return (
    <Sheet {...sheet} onHidden={runChosen}>
      <View>
        {actions.map((action) => (
          <Touchable
            key={action.label}
            style={styles.action}
            onPress={() => {
              chosen.current = action;
              sheet.onClose();
            }}
          >
            <Glyph icon={action.icon} tone={action.destructive ? 'red' : 'second'} />
            <Label variant="strong" tone={action.destructive ? 'red' : 'main'} style={styles.label}>
              {action.label}
            </Label>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: { minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: GAPS.large },
  label: { flex: 1 },
});
