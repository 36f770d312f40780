import type { PickedFile } from '@downstage/client';
import { GAPS, TOUCH_TARGET } from '@downstage/core/design';
import { isTooLarge } from '@downstage/core/importing';
import { countOf } from '@downstage/core/text';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { CloudEntry, CloudFiles } from '../../device/types';
import { Button, Label, Loading, ProgressBar, Sheet, StateCard } from '../ui';
import type { Wanted } from './cloudEntries';
import { CloudEntryRow } from './CloudEntryRow';
import { useCloudDownload } from './useCloudDownload';
import { useCloudFolder } from './useCloudFolder';

const SOUGHT = { any: 'charts, spreadsheets, PDFs or MP3s', mp3: 'MP3s', pdf: 'PDFs' };

interface DropboxBrowserProps {
  cloudFiles: CloudFiles;
  wanted: Wanted;
  /** Called once the sheet has gone, so that the next screen or sheet can open. */
  onDone: (files: PickedFile[]) => void;
}

/** What is ticked stays ticked from one folder to the next. */
export function DropboxBrowser({ cloudFiles, wanted, onDone }: DropboxBrowserProps) {
  const { trail, entries, enter, leave, retry } = useCloudFolder(cloudFiles, wanted.kind);
  const [result, setResult] = useState<PickedFile[] | null>(null);
  const { progress, download, cancel } = useCloudDownload(cloudFiles, setResult);
  const [ticked, setTicked] = useState<ReadonlyMap<string, CloudEntry>>(new Map());
  const busy = progress !== null;
  const listed = Array.isArray(entries) ? entries : [];
  const tickable = wanted.multiple ? listed.filter((entry) => !entry.isFolder && !isTooLarge(entry)) : [];
  const areTicked = (files: CloudEntry[]) => files.every(({ id }) => ticked.has(id));

  function toggle(files: CloudEntry[]) {
    const next = new Map(ticked);
    if (areTicked(files)) files.forEach(({ id }) => next.delete(id));
    else files.forEach((file) => next.set(file.id, file));
    setTicked(next);
  }

  function press(entry: CloudEntry) {
    if (entry.isFolder) enter(entry);
    else if (wanted.multiple) toggle([entry]);
    else void download([entry]);
  }

  const footer = (
    <>
      {busy && <ProgressBar fraction={progress} label="Fetching from Dropbox" />}
      <Button
        kind="solid"
        large
        label={
          busy
            ? 'Fetching'
            : ticked.size === 0
              ? 'Pick files'
              : `Continue with ${countOf(ticked.size, 'file')}`
        }
        busy={busy}
        disabled={ticked.size === 0}
        onPress={() => download([...ticked.values()])}
      />
    </>
  );

  return (
    <Sheet
      visible={result === null}
      onHidden={() => result && onDone(result)}
      title={trail.at(-1)?.name ?? 'Dropbox'}
      onClose={cancel}
      holdsList
      footer={(wanted.multiple || busy) && footer}
    >
      <View style={styles.tools}>
        {trail.length === 0 ? (
          <Label variant="hint" tone="third" style={styles.top}>
            All files
          </Label>
        ) : (
          <Button
            kind="plain"
            icon={ChevronLeft}
            label="Back"
            aria-label="Up one folder"
            disabled={busy}
            onPress={leave}
          />
        )}
        {tickable.length > 0 && (
          <Button
            kind="plain"
            label={areTicked(tickable) ? 'Select none' : 'Select all'}
            disabled={busy}
            onPress={() => toggle(tickable)}
            style={styles.last}
          />
        )}
      </View>
      <FlatList
        data={listed}
        renderItem={({ item }) => (
          <CloudEntryRow
            entry={item}
            checked={wanted.multiple && !item.isFolder ? ticked.has(item.id) : undefined}
            disabled={busy}
            onPress={() => press(item)}
          />
        )}
        ListEmptyComponent={
          <View style={styles.state}>
            {entries === 'loading' ? (
              <Loading label="Opening the folder" />
            ) : entries === 'failed' ? (
              <StateCard
                isError
                icon={CloudOff}
                title="Couldn’t reach Dropbox"
                message="Check your connection and try again."
              >
                <Button label="Retry" onPress={retry} />
              </StateCard>
            ) : (
              <StateCard
                icon={FolderOpen}
                title="Nothing to pick here"
                message={`This folder has no ${SOUGHT[wanted.kind]}. Try another one.`}
              />
            )}
          </View>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tools: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: GAPS.small,
  },
  top: { paddingHorizontal: GAPS.medium },
  last: { marginLeft: 'auto' },
  state: { padding: GAPS.page },
});
