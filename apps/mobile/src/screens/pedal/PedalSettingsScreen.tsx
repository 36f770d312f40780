import { useClient } from '@downstage/client';
import { useSetting } from '@downstage/client/settings';
import {
  assignKey,
  DEFAULT_PEDAL_MAP,
  isDefaultPedalMap,
  keysFor,
  PEDAL_ACTION_LABELS,
  PEDAL_ACTIONS,
  PEDAL_KEY_NAMES,
  type PedalAction,
  type PedalKey,
  type PedalMap,
} from '@downstage/core/pedal';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState } from 'react';
import { Button, Group, Label, Page, PageScroll, PushedHeader, Row, type Icon } from '../../components/ui';
import { usePedal } from '../../hooks/usePedal';
import { HeardKey } from './HeardKey';
import { LearnSheet } from './LearnSheet';

const ICONS: Record<PedalAction, Icon> = {
  nextSong: SkipForward,
  previousSong: SkipBack,
  pageDown: ChevronsDown,
  pageUp: ChevronsUp,
  toggleScroll: Play,
};

export function PedalSettingsScreen() {
  const { settings, notices } = useClient();
  const pedalMap = useSetting('pedalMap');
  const [learning, setLearning] = useState<PedalAction | null>(null);
  const [heard, setHeard] = useState<PedalKey | null>(null);

  const changeMap = (change: (map: PedalMap) => PedalMap) =>
    notices.attempt(settings.change((now) => ({ pedalMap: change(now.pedalMap) })));
  const assign = (key: PedalKey, action: PedalAction | null) =>
    void changeMap((map) => assignKey(map, key, action));

  function learn(action: PedalAction) {
    setHeard(null);
    setLearning(action);
  }

  async function reset() {
    const undo = { label: 'Undo', run: () => void changeMap(() => pedalMap) };
    if (await changeMap(() => DEFAULT_PEDAL_MAP)) notices.show('Pedal keys reset', undo);
  }

  usePedal((key) => {
    setHeard(key);
    if (learning) assign(key, learning);
  });

  const keyNames = (action: PedalAction) => keysFor(pedalMap, action).map((key) => PEDAL_KEY_NAMES[key]);

  return (
    <Page>
      <PushedHeader title="Pedal" />
      <PageScroll>
        <HeardKey
          heard={learning ? null : heard}
          prompt="Press a pedal to try it"
          hint="Pair it in your device’s Bluetooth settings first."
        />
        <Group label="Choose an action to change">
          {PEDAL_ACTIONS.map((action) => (
            <Row
              key={action}
              icon={ICONS[action]}
              title={PEDAL_ACTION_LABELS[action].name}
              hint={keyNames(action).join(', ') || 'No key'}
              onPress={() => learn(action)}
            />
          ))}
        </Group>
        <Label variant="hint" tone="second">
          With two pedals, give them Page down and Page up: those reach every line of every song. If no key
          arrives, switch the pedal to a mode that sends arrow or page keys.
        </Label>
        {!isDefaultPedalMap(pedalMap) && (
          <Button icon={RotateCcw} label="Reset to defaults" onPress={() => void reset()} />
        )}
      </PageScroll>
      <LearnSheet action={learning} heard={heard} onAssign={assign} onClose={() => setLearning(null)} />
    </Page>
  );
}
