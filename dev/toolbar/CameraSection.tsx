import { updateSettings, useSettings } from '../previewSettings';
import { Checkbox, Section, Slider } from './controls';

export const CameraSection = () => {
  const settings = useSettings();
  return (
    <Section title="Camera">
      <div>
        <Checkbox
          label="Finger on lens"
          value={settings.isFingerPresent}
          onChange={isFingerPresent => updateSettings({ isFingerPresent })}
        />
        <Checkbox
          label="Has flash"
          value={settings.hasTorch}
          onChange={hasTorch => updateSettings({ hasTorch })}
        />
        <Checkbox
          label="Uneven pulse"
          value={settings.isPulseUneven}
          onChange={isPulseUneven => updateSettings({ isPulseUneven })}
        />
        <Slider
          label="Pulse rate"
          min={40}
          max={200}
          value={settings.bpm}
          onChange={bpm => updateSettings({ bpm })}
        />
        <Slider
          label="Noise"
          min={0}
          max={1}
          step={0.05}
          value={settings.noiseLevel}
          onChange={noiseLevel => updateSettings({ noiseLevel })}
        />
        <Slider
          label="Camera speed"
          min={1}
          max={10}
          value={settings.cameraSpeed}
          onChange={cameraSpeed => updateSettings({ cameraSpeed })}
        />
      </div>
    </Section>
  );
};
