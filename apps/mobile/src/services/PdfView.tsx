import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';
import type { PdfViewProps } from '../device/types';

/** With `singlePage`, Android would count the file as one page long. */
const ONE_PAGE_AT_A_TIME =
  Platform.OS === 'ios' ? { singlePage: true } : { enablePaging: true, horizontal: true };

export function PdfView(props: PdfViewProps) {
  const [size, setSize] = useState('');
  // iOS fits the page only on opening the file. Android refits it, and can crash if remounted mid-draw.
  const key = Platform.OS === 'ios' ? `${props.uri} ${size}` : props.uri;

  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => setSize(`${layout.width}x${layout.height}`)}
    >
      {size !== '' && <OpenDocument key={key} {...props} />}
    </View>
  );
}

/** Android reloads the file whenever a native prop changes, so none does: pages turn by command. */
function OpenDocument({ uri, page, onLoad, onError }: PdfViewProps) {
  const pdf = useRef<PdfRef>(null);
  const [firstPage] = useState(page);
  const [loaded, setLoaded] = useState(false);

  useEffect(() => {
    if (loaded) pdf.current?.setPage(page);
  }, [loaded, page]);

  return (
    <Pdf
      ref={pdf}
      {...ONE_PAGE_AT_A_TIME}
      source={{ uri }}
      page={firstPage}
      spacing={0}
      trustAllCerts={false}
      style={styles.page}
      renderActivityIndicator={() => <View />}
      onLoadComplete={(pageCount) => {
        setLoaded(true);
        onLoad(pageCount);
      }}
      onError={onError}
    />
  );
}

const styles = StyleSheet.create({
  // Swipes and taps belong to the screen around the page.
  frame: { flex: 1, pointerEvents: 'none' },
  page: { flex: 1, backgroundColor: 'transparent' },
});
