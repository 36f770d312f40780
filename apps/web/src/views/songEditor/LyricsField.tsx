import type { SongEditor } from '@downstage/client/songs';
import { EDITOR_TAGS, insertTag, type EditorTag } from '@downstage/core/charts';
import { HINTS } from '@downstage/core/wording';
import { WandSparkles, X } from 'lucide-react';
import { useRef } from 'react';
import { Banner, Button, IconButton, TextArea } from '../../components/ui';

/** Replaces the selection as typing would. No newer API leaves the change in the browser's undo history. */
function typeInto(area: HTMLTextAreaElement, text: string) {
  area.focus();
  document.execCommand('insertText', false, text);
}

interface LyricsFieldProps {
  editor: SongEditor;
  /** Told how far down the text the user has scrolled or put the cursor, from 0 to 1. */
  onMove: (place: number) => void;
}

export function LyricsField({ editor: { texts, errors, setLyrics, conversion }, onMove }: LyricsFieldProps) {
  const ref = useRef<HTMLTextAreaElement>(null);

  function insert(tag: EditorTag) {
    const area = ref.current as HTMLTextAreaElement;
    const { value, selectionStart: start, selectionEnd: end } = area;
    const { text, selection } = insertTag(value, { start, end }, tag);
    typeInto(area, text.slice(start, end + text.length - value.length));
    area.setSelectionRange(selection.start, selection.end);
  }

  const thenType = (answer: () => void) => () => {
    answer();
    ref.current?.focus();
  };

  return (
    <TextArea
      ref={ref}
      label="Lyrics"
      className="lyrics-field"
      placeholder={HINTS.lyrics}
      spellCheck={false}
      value={texts.lyrics}
      error={errors.lyrics}
      onChangeText={setLyrics}
      onScroll={({ currentTarget: area }) =>
        onMove(area.scrollTop / (area.scrollHeight - area.clientHeight || 1))
      }
      onSelect={({ currentTarget: area }) => onMove(area.selectionEnd / (area.value.length || 1))}
      leading={
        <div role="group" aria-label="Tags" className="tag-toolbar">
          {EDITOR_TAGS.map((tag) => (
            <button
              key={tag.label}
              type="button"
              className="chip"

              title={tag.description}
              onClick={() => insert(tag)}
            >
              {tag.label}
            </button>
          ))}
        </div>
      }
      trailing={
        conversion && (
          <Banner tone="green" icon={WandSparkles} text={HINTS.convertPaste}>
            <Button onClick={thenType(conversion.apply)}>Convert</Button>
            <IconButton icon={X} label="Keep as pasted" onClick={thenType(conversion.dismiss)} />
          </Banner>
        )
      }
    />
  );
}
