import type { SongEditor } from '@downstage/client/songs';
import { fieldProps } from '@downstage/client/forms';
import { GAPS } from '@downstage/core/design';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../components/ui';

export function SongFields({ editor }: { editor: SongEditor }) {
  return (
    <View style={styles.fields}>
      <Field
        label="Title"
        autoCapitalize="words"
        autoFocus={!editor.opened}
        {...fieldProps(editor, 'title')}
      />
      <Field label="Artist" autoCapitalize="words" {...fieldProps(editor, 'artist')} />
      <View style={styles.row}>
        <Field
          label="Key"
          placeholder="G, Bbm"
          autoCorrect={false}
          style={styles.third}
          {...fieldProps(editor, 'key')}
        />
        <Field
          label="Tempo"
          placeholder="BPM"
          inputMode="numeric"
          style={styles.third}
          {...fieldProps(editor, 'tempoBpm')}
        />
        <Field
          label="Duration"
          placeholder="mm:ss"
          keyboardType="numbers-and-punctuation"
          style={styles.third}
          {...fieldProps(editor, 'durationSec')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: GAPS.medium },
  row: { flexDirection: 'row', gap: GAPS.small },
  third: { flex: 1 },
});
