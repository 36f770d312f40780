import { useClient } from '@downstage/client';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Search from 'lucide-react-native/icons/search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button, PageScroll, StateCard } from '../../components/ui';
import { useDevice } from '../../device/DeviceContext';
import { themedStyles } from '../../theme';

export function SearchResults({ url, onRetry }: { url: string | null; onRetry: () => void }) {
  const styles = useStyles();
  const { WebView } = useDevice();
  const online = useStore(useClient().sync.store, (state) => state.online);
  const [failed, setFailed] = useState(false);

  if (online && url && !failed) {
    return (
      <View style={styles.browser}>
        <WebView url={url} onError={() => setFailed(true)} />
      </View>
    );
  }

  return (
    <PageScroll>
      {!online ? (
        <StateCard
          icon={WifiOff}
          title="Needs a connection"
          message="The search opens as soon as you are back online."
        />
      ) : failed ? (
        <StateCard
          isError
          icon={CircleAlert}
          title="The page did not load"
          message="Check the connection, then try again."
        >
          <Button label="Retry" onPress={onRetry} />
        </StateCard>
      ) : (
        <StateCard
          icon={Search}
          title="Find the words"
          message="Type a title or an artist, then search the web."
        />
      )}
    </PageScroll>
  );
}

const useStyles = themedStyles((palette) => ({
  browser: { flex: 1, borderTopWidth: 1, borderBottomWidth: 1, borderColor: palette.line },
}));
