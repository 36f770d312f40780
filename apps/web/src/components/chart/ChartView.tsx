import {
  chartCaption,
  directionOf,
  groupWords,
  lineText,
  type Chart,
  type ChartLine,
  type Direction,
  type LyricLine,
  type Segment,
  type ShownFields,
} from '@downstage/core/charts';
import { clsx } from 'clsx';
import { memo } from 'react';

/** A chord and its syllable are one box, and a word's boxes wrap together. */
function SungLine({ line }: { line: LyricLine }) {
  const { direction, hasText, words } = groupWords(line);

  const drawSegment = ({ above, isCue, text }: Segment, runs: Direction, key: number) => (
    <span key={key} dir={runs} className="chart-segment">
      {above !== null && (
        <bdi data-testid="chord" className={isCue ? 'chart-cue' : 'chart-chord'}>
          {above}
        </bdi>
      )}
      {above !== null && hasText && '\n'}
      {hasText && (text || ' ')}
    </span>
  );

  return (
    <div dir={direction} className="chart-row">
      {words.map(({ direction: runs, segments }, index) =>
        segments.length === 1 && segments[0] ? (
          drawSegment(segments[0], runs, index)
        ) : (
          <span key={index} dir={runs} className="chart-row">
            {segments.map((segment, position) => drawSegment(segment, runs, position))}
          </span>
        ),
      )}
    </div>
  );
}

function LineContent({ line }: { line: ChartLine }) {
  if (line.kind === 'blank') return null;
  if (line.kind === 'lyric') return <SungLine line={line} />;
  // A wide tab slides sideways, which a keyboard can do only once it has the focus.
  if (line.kind === 'tab') return <pre tabIndex={0}>{line.text}</pre>;
  return (
    <p
      dir={directionOf(lineText(line))}
      className={clsx('spans' in line && line.isSmallPrint && 'small-print')}
    >
      {'text' in line
        ? line.text
        : line.spans.map(({ text, isChord }, index) => (isChord ? <b key={index}>{text}</b> : text))}
    </p>
  );
}

/** `song` holds what the page shows by itself, so that the caption does not repeat it. */
export const ChartView = memo(function ChartView({ chart, song }: { chart: Chart; song: ShownFields }) {
  const caption = chartCaption(chart, song);
  return (
    <div className="chart" data-testid="chart">
      {caption && <p className="chart-caption">{caption}</p>}
      {chart.lines.map((line, index) => (
        <div
          key={index}
          data-testid="chart-line"
          className={clsx('chart-line', `chart-${line.kind}`, line.inChorus && 'chart-chorus')}
        >
          <LineContent line={line} />
        </div>
      ))}
    </div>
  );
});
