import { useClient } from '@downstage/client';
import { restoreRecords, useRecentlyDeleted, type DeletedRecord } from '@downstage/client/library';
import { GAPS } from '@downstage/core/design';
import { formatMoment } from '@downstage/core/time';
import { EMPTY_STATES } from '@downstage/core/wording';
import ListMusic from 'lucide-react-native/icons/list-music';
import Music from 'lucide-react-native/icons/music';
import Trash from 'lucide-react-native/icons/trash';
import { FlatList, StyleSheet } from 'react-native';
import { Button, Page, PageScroll, PushedHeader, Row, StateCard } from '../../components/ui';

function DeletedRow({ kind, id, name, deletedAt }: DeletedRecord) {
  const client = useClient();
  return (
    <Row
      icon={kind === 'songs' ? Music : ListMusic}
      title={name}
      hint={`Deleted ${formatMoment(deletedAt, client.services.now())}`}
    >
      <Button
        label="Restore"
        aria-label={`Restore ${name}`}
        onPress={() => restoreRecords(client, kind, [id])}
      />
    </Row>
  );
}

export function RecentlyDeletedScreen() {
  const deleted = useRecentlyDeleted();
  return (
    <Page>
      <PushedHeader title="Recently deleted" />
      {deleted.length > 0 ? (
        <FlatList
          data={deleted}
          renderItem={({ item }) => <DeletedRow {...item} />}
          contentContainerStyle={styles.list}
        />
      ) : (
        <PageScroll>
          <StateCard icon={Trash} {...EMPTY_STATES.deleted} />
        </PageScroll>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ list: { padding: GAPS.small } });
