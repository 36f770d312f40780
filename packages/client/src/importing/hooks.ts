import { confirmLabel, previewItems, type PreviewGroup } from '@downstage/core/importing';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useClient } from '../context';
import type { Client } from '../openClient';
import { createImporter, type Importer, type ImportState } from './createImporter';

// Made on first use, so that launching the app loads none of the readers.
const importers = new WeakMap<Client, Importer>();

export function useImporter(): Importer {
  const client = useClient();
  const importer = importers.get(client) ?? createImporter(client);
  importers.set(client, importer);
  return importer;
}

/** The selector must return a value that is already in the state, or a primitive. */
export function useImport<Selected>(select: (state: ImportState) => Selected): Selected {
  return useStore(useImporter().store, select);
}

/** Null when there is nothing to import. */
export const useConfirmLabel = () => useImport(({ plan, fillsIn }) => plan && confirmLabel(plan, fillsIn));

/** The preview's list, which a count card narrows to its own group and widens again. */
export function usePreviewList() {
  const plan = useImport((state) => state.plan);
  const fillsIn = useImport((state) => state.fillsIn);
  const namesFiles = useImport(({ files }) => files.length > 1);
  const [only, setOnly] = useState<PreviewGroup | null>(null);
  const items = useMemo(
    () => (plan ? previewItems(plan, { only, fillsIn, namesFiles }) : []),
    [plan, only, fillsIn, namesFiles],
  );
  return { items, only, toggle: (group: PreviewGroup) => setOnly(group === only ? null : group) };
}
