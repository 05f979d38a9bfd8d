import { listNotificationButtons } from '../../src/shared/services/notificationButtons';
import type { LocalNotification } from '../../src/shared/services/notifier';
import type { PreviewServices } from '../services/previewServices';

type NotificationCardProps = {
  services: PreviewServices;
  notification: LocalNotification;
  onDismiss: () => void;
};

export const NotificationCard = ({
  services: { appLifecycle, notifier },
  notification: { id, payload },
  onDismiss,
}: NotificationCardProps) => {
  const handlePress = () => {
    appLifecycle.setForeground(true);
    void notifier.performAction(id, 'press');
  };

  return (
    <article className="notification" aria-label={payload.title}>
      <button className="notification-content" onClick={handlePress}>
        <small>Dosebeat</small>
        <strong>{payload.title}</strong>
        <span>{payload.body}</span>
      </button>
      <button className="notification-dismiss" aria-label="Dismiss" onClick={onDismiss}>
        ×
      </button>
      <div className="button-row">
        {listNotificationButtons(payload.category).map(({ action, title }) => (
          <button key={action} onClick={() => void notifier.performAction(id, action)}>
            {title}
          </button>
        ))}
      </div>
    </article>
  );
};
