import './toolbar.css';
import './notifications.css';

import { useState } from 'react';

import { ServicesContext } from '../../src/shared/services/ServicesContext';
import { resetPreview } from '../services/browserStorage';
import type { PreviewServices } from '../services/previewServices';
import { CameraSection } from './CameraSection';
import { ClockSection } from './ClockSection';
import { ActionButton, Section } from './controls';
import { DeviceSection } from './DeviceSection';
import { LookupSection } from './LookupSection';
import { NotificationBanner } from './NotificationBanner';
import { NotificationSections } from './NotificationSections';

type PreviewControlsProps = {
  services: PreviewServices;
  onLoadSampleData: () => Promise<void>;
};

export const PreviewControls = ({ services, onLoadSampleData }: PreviewControlsProps) => {
  // Only a narrow window collapses the toolbar.
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <ServicesContext value={services}>
      <NotificationBanner services={services} />
      <button
        className="toolbar-handle"
        title="Preview tools"
        aria-label="Preview tools"
        aria-expanded={isExpanded}
        onClick={() => setIsExpanded(!isExpanded)}
      >
        {isExpanded && 'Preview tools ×'}
      </button>
      <aside className="system-surface toolbar" aria-label="Preview toolbar">
        <Section title="Data">
          <div className="button-row">
            <ActionButton label="Load sample data" onClick={onLoadSampleData} />
            <ActionButton label="Reset to fresh install" onClick={resetPreview} />
          </div>
        </Section>
        <ClockSection services={services} />
        <NotificationSections services={services} />
        <DeviceSection services={services} onOpen={() => setIsExpanded(true)} />
        <CameraSection />
        <LookupSection />
      </aside>
    </ServicesContext>
  );
};
