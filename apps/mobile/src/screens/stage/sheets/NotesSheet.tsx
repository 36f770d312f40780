import { GAPS, PHONE_TEXT } from '@downstage/core/design';
import { pageNotes, shownPage } from '@downstage/core/stage';
import { StyleSheet, View } from 'react-native';
import { Label, Sheet } from '../../../components/ui';
import { useStageState } from '../StageContext';

function Notes() {
  return pageNotes(useStageState(shownPage)).map(({ heading, text }, index) => (
    <View key={index} style={styles.note}>
      <Label variant="kicker" tone="second">
        {heading}
      </Label>
      <Label style={styles.text}>{text}</Label>
    </View>
  ));
}

export function NotesSheet({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  return (
    <Sheet visible={visible} title="Notes" onClose={onClose}>
      <Notes />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: { gap: GAPS.tight },
  text: { fontSize: PHONE_TEXT.hero, lineHeight: PHONE_TEXT.hero * 1.4 },
});
