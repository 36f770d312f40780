import { useImporter } from '@downstage/client/importing';
import { IMPORT_CHOICES } from '@downstage/core/importing';
import Cloud from 'lucide-react-native/icons/cloud';
import type { Wanted } from '../../components/cloud/cloudEntries';
import { FILE_ICONS } from '../../components/cloud/CloudEntryRow';
import { THROUGH_THE_PICKER } from '../../components/cloud/DropboxRow';
import { useDropboxLink } from '../../components/cloud/useDropboxLink';
import { useFileChooser } from '../../components/cloud/useFileChooser';
import { Group, Page, PageScroll, Row, TabHeader } from '../../components/ui';
import { useStackNavigation } from '../../navigation/routes';
import { ExportGroup } from './ExportGroup';

export function ImportScreen() {
  const navigation = useStackNavigation();
  const importer = useImporter();
  const { cloudFiles, linked } = useDropboxLink();
  const { pick, browser } = useFileChooser();

  async function importFrom(from: 'device' | 'dropbox', kind: Wanted['kind']) {
    const files = await pick({ from, kind, multiple: true });
    if (files.length === 0) return;
    void importer.start(files, from);
    navigation.navigate('ImportPreview');
  }

  const browseHint = linked ? 'Browse your folders and pick files' : 'Connect your account to pick files';
  return (
    <Page>
      <TabHeader title="Import" />
      <PageScroll>
        <Group label="Bring songs in">
          {IMPORT_CHOICES.map(({ kind, title, hint }) => (
            <Row
              key={kind}
              icon={FILE_ICONS[kind]}
              title={title}
              hint={hint}
              onPress={() => importFrom('device', kind === 'pdf' || kind === 'mp3' ? kind : 'any')}
            />
          ))}
          <Row
            icon={Cloud}
            title="Dropbox"
            hint={cloudFiles ? browseHint : THROUGH_THE_PICKER}
            onPress={() => importFrom('dropbox', 'any')}
          />
        </Group>
        <ExportGroup />
      </PageScroll>
      {browser}
    </Page>
  );
}
