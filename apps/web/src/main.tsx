import './withoutEval';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from './App';
import { fetchPagesAhead } from './router';
import { ignoreDoubleClicks } from './shell/ignoreDoubleClicks';
import { applyTheme } from './theme/applyTheme';

applyTheme();
ignoreDoubleClicks();

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    <App />
  </StrictMode>,
);

void fetchPagesAhead();
