import ListX from 'lucide-react-native/icons/list-x';
import { Page, PageScroll, PushedHeader, StateCard } from '../../components/ui';

export function MissingSetlist() {
  return (
    <Page>
      <PushedHeader title="" />
      <PageScroll>
        <StateCard
          icon={ListX}
          title="This setlist is not on this device"
          message="Go back to choose another."
        />
      </PageScroll>
    </Page>
  );
}
