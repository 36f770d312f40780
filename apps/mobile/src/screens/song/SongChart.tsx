import { useClient } from '@downstage/client';
import { changeRecords } from '@downstage/client/library';
import { useChart, useTransposing } from '@downstage/client/transposing';
import { PHONE_TEXT } from '@downstage/core/design';
import type { Song } from '@downstage/core/records';
import { View } from 'react-native';
import { ChartCaption } from '../../components/chart/ChartCaption';
import { ChartView } from '../../components/chart/ChartView';
import { TransposeControl } from '../../components/transposing/TransposeControl';

export function SongChart({ song, lineLimit }: { song: Song; lineLimit: number }) {
  const { library, notices } = useClient();
  const chart = useChart(song);
  return (
    <>
      <TransposeControl
        {...useTransposing(song)}
        onChange={(change) => notices.attempt(changeRecords(library, 'songs', [song.id], change))}
      />
      <View>
        <ChartCaption chart={chart} song={song} />
        <ChartView chart={chart} fontSize={PHONE_TEXT.lead} lineLimit={lineLimit} />
      </View>
    </>
  );
}
