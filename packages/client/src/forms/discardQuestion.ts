export const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  message: 'What you changed here has not been saved.',
  action: 'Discard',
  cancelLabel: 'Keep editing',
};
