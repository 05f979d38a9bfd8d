import { updateSettings, useSettings, type LookupMode } from '../previewSettings';
import { Section } from './controls';

export const LookupSection = () => {
  const { lookupMode } = useSettings();
  return (
    <Section title="Lookup">
      <label>
        Lookup mode
        <select
          value={lookupMode}
          onChange={event => updateSettings({ lookupMode: event.target.value as LookupMode })}
        >
          <option value="normal">Normal</option>
          <option value="delay">Delay</option>
          <option value="fail">Fail</option>
          <option value="refuse">Refuse</option>
        </select>
      </label>
    </Section>
  );
};
