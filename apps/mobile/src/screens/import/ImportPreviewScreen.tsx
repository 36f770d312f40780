import { useImport, useImporter, usePreviewList } from '@downstage/client/importing';
import { GAPS } from '@downstage/core/design';
import { selectionLabel, type PreviewItem } from '@downstage/core/importing';
import FileX from 'lucide-react-native/icons/file-x';
import { useEffect } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button, Loading, Page, PageScroll, ProgressBar, PushedHeader, StateCard } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { ConfirmBar } from './ConfirmBar';
import { PreviewHeader } from './PreviewHeader';
import { PreviewRow } from './PreviewRow';

export function ImportPreviewScreen({ navigation }: ScreenProps<'ImportPreview'>) {
  const importer = useImporter();
  const hasPlan = useImport(({ plan }) => plan !== null);
  const failure = useImport((state) => state.failure);
  useEffect(() => importer.close, [importer]);

  async function confirm() {
    if ((await importer.confirm()) && navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Library' });
  }

  return (
    <Page>
      <PushedHeader title="Preview" />
      {hasPlan ? (
        <>
          <PreviewList />
          <ConfirmBar onConfirm={confirm} />
        </>
      ) : (
        <PageScroll>
          {failure === null ? (
            <Reading />
          ) : (
            <StateCard isError icon={FileX} title="This cannot be imported" message={failure}>
              <Button label="Choose other files" onPress={() => navigation.goBack()} />
            </StateCard>
          )}
        </PageScroll>
      )}
    </Page>
  );
}

function Reading() {
  const label = `Reading ${useImport(({ files }) => selectionLabel(files))}`;
  const progress = useImport((state) => state.progress);
  return (
    <>
      <Loading label={label} />
      {progress > 0 && <ProgressBar fraction={progress} label={label} />}
    </>
  );
}

const renderItem = ({ item }: { item: PreviewItem }) => <PreviewRow item={item} />;

function PreviewList() {
  const { items, only, toggle } = usePreviewList();
  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      windowSize={7}
      ListHeaderComponent={<PreviewHeader only={only} onToggle={toggle} />}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: GAPS.page, paddingBottom: GAPS.page } });
