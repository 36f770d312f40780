import { useOpenQuestion } from '@downstage/client/notices';
import { useId } from 'react';
import { Button, Dialog } from '../components/ui';

/** The way out comes first and so takes the focus: a stray Enter destroys nothing. */
export function QuestionDialog() {
  const question = useOpenQuestion();
  const messageId = useId();
  if (!question) return null;
  const { title, message, answers, cancelLabel = 'Cancel', answer } = question;
  return (
    <Dialog
      key={title}
      role="alertdialog"
      title={title}
      aria-describedby={messageId}
      onClose={() => answer(null)}
    >
      <p id={messageId} className="quiet">
        {message}
      </p>
      <div className="dialog-actions">
        <Button kind="plain" onClick={() => answer(null)}>
          {cancelLabel}
        </Button>
        {answers.map(({ label, value, destructive }, index) => (
          <Button
            key={label}
            kind={index === 0 ? 'solid' : 'outlined'}
            destructive={destructive}
            onClick={() => answer(value)}
          >
            {label}
          </Button>
        ))}
      </div>
    </Dialog>
  );
}
