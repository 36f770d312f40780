import { createRoot } from 'react-dom/client';
import { App } from '../../apps/mobile/src/App';
import { device } from './standIns/device';

createRoot(document.getElementById('app') as HTMLElement).render(<App device={device} />);
