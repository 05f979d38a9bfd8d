import { useState } from 'react';

import type { PreviewServices } from '../services/previewServices';
import { NotificationCard } from './NotificationCard';
import { useNotifierSnapshot } from './useNotifierSnapshot';

type NotificationBannerProps = { services: PreviewServices };

/** Shows the latest delivery over the app. Dismissing it leaves the notification in the toolbar. */
export const NotificationBanner = ({ services }: NotificationBannerProps) => {
  const { deliveries } = services.notifier;
  const { displayed } = useNotifierSnapshot(services.notifier);
  const [dismissedCount, setDismissedCount] = useState(0);
  const notification = deliveries
    .slice(dismissedCount)
    .flatMap(delivery => displayed.filter(({ id }) => id === delivery.id))
    .at(-1);

  if (!notification) {
    return null;
  }
  return (
    <section
      key={notification.id}
      className="system-surface banner"
      aria-label="Notification banner"
    >
      <NotificationCard
        services={services}
        notification={notification}
        onDismiss={() => setDismissedCount(deliveries.length)}
      />
    </section>
  );
};
