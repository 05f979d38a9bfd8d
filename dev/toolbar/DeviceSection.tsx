import { useEffect, useRef, useSyncExternalStore } from 'react';
import { flushSync } from 'react-dom';

import type { NotifierStatus } from '../../src/shared/services/notifier';
import type { FakePlatform } from '../../test/fakes/fakeNotifier';
import { updateSettings, useSettings, type PreviewSettings } from '../previewSettings';
import type { PreviewServices } from '../services/previewServices';
import { Checkbox, Section } from './controls';
import { changeSystemSetting } from './deviceActions';
import { useNotifierSnapshot } from './useNotifierSnapshot';

type DeviceSectionProps = {
  services: PreviewServices;
  /** Called when the app opens the system's settings, which this section stands in for. */
  onOpen: () => void;
};

/** The notifier is created for one platform, so the page loads again. */
const changePlatform = (platform: FakePlatform) => {
  updateSettings({ platform });
  location.reload();
};

export const DeviceSection = ({ services, onOpen }: DeviceSectionProps) => {
  const { appLifecycle, notifier, permissions } = services;
  const settings = useSettings();
  const { status } = useNotifierSnapshot(notifier);
  const isForeground = useSyncExternalStore(appLifecycle.onChange, appLifecycle.isForeground);
  const listRef = useRef<HTMLDivElement>(null);

  useEffect(
    () =>
      permissions.onOpenSystemSettings(() => {
        // A collapsed toolbar cannot take the focus.
        flushSync(onOpen);
        listRef.current?.focus();
      }),
    [onOpen, permissions],
  );

  const changeStatus = (values: Partial<NotifierStatus>) =>
    changeSystemSetting(services, () => notifier.setStatus(values));
  const changeSettings = (values: Partial<PreviewSettings>) =>
    changeSystemSetting(services, () => updateSettings(values));

  return (
    <Section title="Device">
      <label>
        Platform
        <select
          value={settings.platform}
          onChange={event => changePlatform(event.target.value as FakePlatform)}
        >
          <option value="android">Android</option>
          <option value="ios">iOS</option>
        </select>
      </label>
      <div ref={listRef} tabIndex={-1} className="system-settings">
        <Checkbox
          label="Notification permission"
          value={status.isPermissionGranted}
          onChange={isPermissionGranted => changeStatus({ isPermissionGranted })}
        />
        <Checkbox
          label="Reminder sound"
          value={!status.isMuted}
          onChange={hasSound => changeStatus({ isMuted: !hasSound })}
        />
        {settings.platform === 'android' && (
          <>
            <Checkbox
              label="Alarm channel"
              value={!status.isAlarmMuted}
              onChange={isEnabled => changeStatus({ isAlarmMuted: !isEnabled })}
            />
            <Checkbox
              label="Reminder channel"
              value={!status.isChannelBlocked}
              onChange={isEnabled => changeStatus({ isChannelBlocked: !isEnabled })}
            />
            <Checkbox
              label="Exact alarms"
              value={status.areExactAlarmsAllowed === true}
              onChange={areExactAlarmsAllowed => changeStatus({ areExactAlarmsAllowed })}
            />
            <Checkbox
              label="Battery optimization"
              value={status.isBatteryOptimized === true}
              onChange={isBatteryOptimized => changeStatus({ isBatteryOptimized })}
            />
          </>
        )}
        <Checkbox
          label="Camera permission"
          value={settings.isCameraGranted}
          onChange={isCameraGranted => changeSettings({ isCameraGranted })}
        />
        <Checkbox
          label="24-hour clock"
          value={settings.uses24HourClock}
          onChange={uses24HourClock => changeSettings({ uses24HourClock })}
        />
        <Checkbox
          label="200 % text"
          value={settings.fontScale !== 1}
          onChange={isLarge => {
            updateSettings({ fontScale: isLarge ? 2 : 1 });
            location.reload();
          }}
        />
        <Checkbox
          label="App in foreground"
          value={isForeground}
          onChange={appLifecycle.setForeground}
        />
      </div>
    </Section>
  );
};
