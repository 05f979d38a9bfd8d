import { listNotificationButtons } from '../../src/shared/services/notificationButtons';
import type { LocalNotification } from '../../src/shared/services/notifier';
import type { PreviewServices } from '../services/previewServices';
import { NotificationTags } from './NotificationTags';

type NotificationCardProps = {
  services: PreviewServices;
  notification: LocalNotification;
  onDismiss: () => void;
};

export const NotificationCard = ({
  services: { notifier },
  notification,
  onDismiss,
}: NotificationCardProps) => {
  const { id, payload } = notification;
  return (
    <article className="notification" aria-label={payload.title}>
      <button
        className="notification-content"
        onClick={() => void notifier.performAction(id, 'press')}
      >
        <small>
          Dosebeat <NotificationTags notification={notification} />
        </small>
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
