import { CORNERS, GAPS, TOUCH_TARGET } from '@downstage/core/design';
import { pageLabel } from '@downstage/core/media';
import { A4_SHAPE } from '@downstage/core/stage';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme';
import { IconButton, Label } from '../ui';
import { PdfPages } from './PdfPages';

/** A PDF with its own page buttons, for a scrolling screen. */
export function PdfCard({ attachmentId }: { attachmentId: string }) {
  return <Pager key={attachmentId} attachmentId={attachmentId} />;
}

function Pager({ attachmentId }: { attachmentId: string }) {
  const styles = useStyles();
  const [page, setPage] = useState(1);
  const [pageCount, setPageCount] = useState<number | null>(null);
  // Without pages there is only a message, which has a card of its own.
  const hasPages = pageCount !== 0;
  return (
    <View style={hasPages ? styles.card : styles.message}>
      {hasPages && (
        <View style={styles.buttons}>
          <IconButton
            icon={ChevronLeft}
            label="Previous page"
            disabled={page <= 1}
            onPress={() => setPage(page - 1)}
          />
          <Label variant="label" tone="second" figures>
            {pageCount === null ? '' : pageLabel(page, pageCount)}
          </Label>
          <IconButton
            icon={ChevronRight}
            label="Next page"
            disabled={page >= (pageCount ?? 1)}
            onPress={() => setPage(page + 1)}
          />
        </View>
      )}
      <View style={hasPages && styles.paper}>
        <PdfPages attachmentId={attachmentId} page={page} onPageCount={setPageCount} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: CORNERS.card,
    backgroundColor: palette.quietFill,
  },
  message: { margin: -GAPS.page },
  buttons: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: GAPS.tight,
  },
  paper: { aspectRatio: A4_SHAPE },
}));
