import { useOpenQuestion } from '@downstage/client/notices';
import { CORNERS, GAPS } from '@downstage/core/design';
import { ScrollView, View } from 'react-native';
import { useLastValue } from '../../hooks/useLastValue';
import { themedStyles } from '../../theme';
import { Button } from './Button';
import { Label } from './Label';
import { Overlay } from './Overlay';

export function QuestionDialog() {
  const styles = useStyles();
  const open = useOpenQuestion();
  const question = useLastValue(open);
  if (!question) return null;
  const cancel = () => question.answer(null);
  return (
    <Overlay visible={open !== null} placement="centre" onClose={cancel}>
      <View role="alertdialog" aria-label={question.title} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <Label variant="lead" role="heading">
            {question.title}
          </Label>
          <Label tone="second" style={styles.message}>
            {question.message}
          </Label>
          {question.answers.map(({ label, value, destructive }, index) => (
            <Button
              key={label}
              label={label}
              kind={index === 0 ? 'solid' : 'outlined'}
              destructive={destructive}
              onPress={() => question.answer(value)}
            />
          ))}
          <Button label={question.cancelLabel ?? 'Cancel'} kind="plain" onPress={cancel} />
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((palette) => ({
  dialog: {
    width: '86%',
    maxWidth: 380,
    maxHeight: '86%',
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: CORNERS.sheet,
    backgroundColor: palette.card,
  },
  content: { gap: GAPS.small, padding: GAPS.page, paddingBottom: GAPS.medium },
  message: { marginBottom: GAPS.medium },
}));
