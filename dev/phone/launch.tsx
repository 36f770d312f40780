import { createRoot } from 'react-dom/client';
import { App } from '../../apps/mobile/src/App';
import { reportMovesAsLayout } from './reportMoves';
import { device } from './standIns/device';

reportMovesAsLayout();
createRoot(document.getElementById('app') as HTMLElement).render(<App device={device} />);
