import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { Button, StateCard } from './ui';

interface FailureProps {
  title: string;
  detail: string;
  onRetry?: () => void;
  children?: ReactNode;
}

export function Failure({ title, detail, onRetry, children }: FailureProps) {
  return (
    <StateCard
      isError
      icon={TriangleAlert}
      title={title}
      message={`Nothing has been changed or deleted.\n${detail}`}
    >
      {onRetry && (
        <Button kind="solid" onClick={onRetry}>
          Try again
        </Button>
      )}
      {children}
    </StateCard>
  );
}
