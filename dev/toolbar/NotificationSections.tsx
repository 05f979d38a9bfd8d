import type { PreviewServices } from '../services/previewServices';
import { Section, Timestamp } from './controls';
import { NotificationCard } from './NotificationCard';
import { NotificationTags } from './NotificationTags';
import { useNotifierSnapshot } from './useNotifierSnapshot';

type NotificationSectionsProps = { services: PreviewServices };

export const NotificationSections = ({ services }: NotificationSectionsProps) => {
  const { displayed, scheduled } = useNotifierSnapshot(services.notifier);
  return (
    <>
      <Section title="Delivered notifications">
        {displayed.length === 0 && <p>None</p>}
        {displayed.map(notification => (
          <NotificationCard
            key={notification.id}
            services={services}
            notification={notification}
            onDismiss={() => services.notifier.dismiss(notification.id)}
          />
        ))}
      </Section>
      <Section title="Scheduled notifications">
        {scheduled.length === 0 ? (
          <p>None</p>
        ) : (
          <ol className="scheduled-list" tabIndex={0}>
            {scheduled.map(({ id, at, payload }) => (
              <li key={id}>
                <small>
                  <Timestamp at={at} /> <NotificationTags notification={{ id, at, payload }} />
                </small>
                <strong>{payload.title}</strong>
                <span>{payload.body}</span>
              </li>
            ))}
          </ol>
        )}
      </Section>
    </>
  );
};
