import { useAgenda } from '@downstage/client/setlists';
import { GAPS } from '@downstage/core/design';
import type { Setlist } from '@downstage/core/records';
import { EMPTY_STATES } from '@downstage/core/wording';
import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { Label, PageScroll, StateCard } from '../../../components/ui';

interface AgendaProps {
  renderRow: (setlist: Setlist, isPast: boolean) => ReactElement;
  /** The next step, when there are no setlists. */
  emptyAction?: ReactNode;
}

export function Agenda({ renderRow, emptyAction }: AgendaProps) {
  const agenda = useAgenda();
  if (agenda.length === 0) {
    return (
      <PageScroll>
        <StateCard icon={ListMusic} {...EMPTY_STATES.setlists}>
          {emptyAction}
        </StateCard>
      </PageScroll>
    );
  }
  return (
    <SectionList
      sections={agenda.map(({ title, setlists }) => ({ key: title, data: setlists }))}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.list}
      renderItem={({ item, section }) => renderRow(item, section.key === 'Past')}
      renderSectionHeader={({ section }) => (
        <Label variant="kicker" tone="third" role="heading" style={styles.heading}>
          {section.key}
        </Label>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: GAPS.section },
  heading: { paddingHorizontal: GAPS.page, paddingTop: GAPS.large, paddingBottom: GAPS.tight },
});
