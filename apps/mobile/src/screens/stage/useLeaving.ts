import { useClient } from '@downstage/client';
import { measuredLengths, type MeasuredLength } from '@downstage/core/stage';
import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useStackNavigation } from '../../navigation/routes';
import { useStage } from './StageContext';

/** The way off the stage, which passes an offer of the lengths that were measured, if there are any. */
export function useLeaving() {
  const { library, questions } = useClient();
  const stage = useStage();
  const navigation = useStackNavigation();
  const [lengths, setLengths] = useState<MeasuredLength[] | null>(null);
  const mayLeave = useRef(false);

  function finish() {
    if (mayLeave.current) return;
    mayLeave.current = true;
    navigation.goBack();
  }

  function begin() {
    stage.stopScrolling();
    const measured = measuredLengths(stage.store.getState(), library.store.getState().songs, library.now());
    if (measured.length > 0) setLengths(measured);
    else finish();
  }

  // On Android, Back can be a swipe that started too near the edge.
  usePreventRemove(true, ({ data }) => {
    if (mayLeave.current) return navigation.dispatch(data.action);
    void questions
      .ask({
        title: 'Leave the stage?',
        message: 'If you meant to change song, start your swipe away from the edge.',
        answers: [{ label: 'Leave', value: true }],
        cancelLabel: 'Keep playing',
      })
      .then((leaves) => leaves && begin());
  });

  return { lengths, begin, finish };
}
