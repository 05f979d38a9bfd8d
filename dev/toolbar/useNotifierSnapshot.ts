import { useEffect, useState } from 'react';

import type { FakeNotifier, NotifierSnapshot } from '../../test/fakes/fakeNotifier';

export const useNotifierSnapshot = (notifier: FakeNotifier): NotifierSnapshot => {
  const [snapshot, setSnapshot] = useState(notifier.getSnapshot);
  useEffect(() => {
    const updateSnapshot = () => setSnapshot(notifier.getSnapshot());
    updateSnapshot();
    return notifier.subscribe(updateSnapshot);
  }, [notifier]);
  return snapshot;
};
