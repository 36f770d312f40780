import { useClient } from '@downstage/client';
import { useSetting } from '@downstage/client/settings';
import { formatSpeed, stepScrollSpeed, type Direction } from '@downstage/core/stage';
import Gauge from 'lucide-react-native/icons/gauge';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { IconButton, Row } from '../../components/ui';

export function ScrollSpeedRow() {
  const { settings, notices } = useClient();
  const speed = useSetting('defaultScrollSpeed');

  const stepper = (direction: Direction) => ({
    disabled: stepScrollSpeed(speed, direction) === speed,
    onPress: () =>
      void notices.attempt(
        settings.change((now) => ({
          defaultScrollSpeed: stepScrollSpeed(now.defaultScrollSpeed, direction),
        })),
      ),
  });

  return (
    <Row icon={Gauge} title="Default scroll speed" hint={`${formatSpeed(speed)} lines a second`}>
      <IconButton kind="filled" icon={Minus} label="Slower" {...stepper(-1)} />
      <IconButton kind="filled" icon={Plus} label="Faster" {...stepper(1)} />
    </Row>
  );
}
