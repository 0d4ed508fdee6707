import {createRoot} from 'react-dom/client';
import {startApp} from '../app/startApp';
import {createBrowserDevice} from '../device/browser/browserDevice';
import {simulate} from '../device/browser/simulator';
import {Desk} from './host/Desk';
import {LinkRefusal} from './host/LinkRefusal';
import {BadLink} from './link/parameters';
import {readLink, type Link} from './link/readLink';
import {stageCamera} from './stage/stageCamera';

const root = createRoot(document.getElementById('root') as HTMLElement);

const openApp = async ({setup, pro, simulation}: Link) => {
  simulate(simulation);
  const device = createBrowserDevice({
    stage: stageCamera,
    passing: {data: !!setup, purchases: !!setup || pro},
  });
  if (pro) {
    await device.billing.setTo('pro');
  }
  const {store, flush} = startApp(device, setup);
  window.addEventListener('pagehide', flush);
  // For tests, benchmarks and the browser's console.
  Object.assign(window, {simulate});
  root.render(<Desk device={device} store={store} />);
};

try {
  openApp(readLink(location.search));
} catch (error) {
  if (!(error instanceof BadLink)) {
    throw error;
  }
  root.render(<LinkRefusal problem={error.message} />);
}
