import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { Button, Page, PageScroll, StateCard } from './ui';

interface FailurePageProps {
  title: string;
  detail: string;
  onRetry: () => void;
  onBack?: () => void;
}

export function FailurePage({ title, detail, onRetry, onBack }: FailurePageProps) {
  return (
    <Page>
      <PageScroll contentContainerStyle={styles.centred}>
        <StateCard
          isError
          icon={TriangleAlert}
          title={title}
          message={`Nothing has been changed or deleted.\n\nThe error was: ${detail}`}
        >
          <Button kind="solid" label="Try again" onPress={onRetry} />
          {onBack && <Button label="Back" onPress={onBack} />}
        </StateCard>
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({ centred: { flexGrow: 1, justifyContent: 'center' } });
