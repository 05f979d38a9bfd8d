import './configureRenderer';

import { createRoot } from 'react-dom/client';

import { App } from '../src/app/App';
import { startAppRuntime } from '../src/app/appRuntime';
import { loadSampleData } from './sampleData';
import { createPreviewServices } from './services/previewServices';
import { PreviewControls } from './toolbar/PreviewControls';

const getElement = (id: string): HTMLElement => {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`index.html has no element with the id "${id}"`);
  }
  return element;
};

const services = createPreviewServices();
const runtime = startAppRuntime(services);

const handleLoadSampleData = async () => {
  // The toolbar is ready before the launch has migrated the database.
  await runtime.syncDatabase();
  await loadSampleData(services);
  await runtime.syncAppState();
};

createRoot(getElement('root')).render(<App runtime={runtime} />);
createRoot(getElement('preview-controls')).render(
  <PreviewControls services={services} onLoadSampleData={handleLoadSampleData} />,
);
