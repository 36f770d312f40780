import { fieldProps } from '@downstage/client/forms';
import { useSongEditor } from '@downstage/client/songs';
import { lyricsSearchUrl } from '@downstage/core/lyricsSearch';
import type { Song } from '@downstage/core/records';
import { Globe } from 'lucide-react';
import { useRef, useState } from 'react';
import { Banner, Button, Field, Form, LinkButton, TextArea } from '../../components/ui';
import { shortcutLabel, useShortcut } from '../../hooks/useShortcut';
import { AttachmentRows } from './AttachmentRows';
import { LyricsField } from './LyricsField';
import { Preview } from './Preview';
import { useEditorExits } from './useEditorExits';

export function SongEditor({ song }: { song: Song | null }) {
  const editor = useSongEditor(song);
  const { close, saveAndLeave, saveAndStay } = useEditorExits(editor);
  const { opened, texts } = editor;
  const [place, setPlace] = useState(0);
  const searchUrl = lyricsSearchUrl(texts.title, texts.artist);
  // The shortcut submits the form too, so that a refused field gets the focus either way.
  const shortcut = useRef<HTMLButtonElement>(null);
  useShortcut('S', () => shortcut.current?.click());

  return (
    <Form
      className="page song-editor"
      onSubmit={(button) => (button === shortcut.current ? saveAndStay() : saveAndLeave())}
    >
      <header className="editor-bar">
        <h1>{opened ? 'Edit song' : 'New song'}</h1>
        {editor.dirty && <span className="tag amber">Unsaved</span>}
        <span className="small editor-hint">
          <kbd>{shortcutLabel('S')}</kbd> saves as you go
        </span>
        <Button kind="plain" onClick={close}>
          {editor.dirty ? 'Cancel' : 'Close'}
        </Button>
        <Button type="submit" kind="solid" busy={editor.busy}>
          Save
        </Button>
        <button ref={shortcut} type="submit" hidden />
        <Banner text={editor.failure} />
      </header>
      <div className="editor-fields">
        <Field label="Title" autoFocus={!opened} {...fieldProps(editor, 'title')} />
        <Field label="Artist" {...fieldProps(editor, 'artist')} />
        <Field label="Key" placeholder="G, Bbm" spellCheck={false} {...fieldProps(editor, 'key')} />
        <Field label="Tempo" placeholder="BPM" inputMode="numeric" {...fieldProps(editor, 'tempoBpm')} />
        <Field label="Duration" placeholder="mm:ss" {...fieldProps(editor, 'durationSec')} />
      </div>
      <div className="halves">
        <LyricsField editor={editor} onMove={setPlace} />
        <Preview place={place} texts={texts}>
          {searchUrl && (
            <LinkButton to={searchUrl} target="_blank" rel="noreferrer" icon={Globe}>
              Search lyrics
            </LinkButton>
          )}
        </Preview>
        <TextArea label="Notes" rows={5} {...fieldProps(editor, 'notes')} />
        <AttachmentRows song={opened} changes={editor.files} onChange={editor.setFiles} />
      </div>
    </Form>
  );
}
