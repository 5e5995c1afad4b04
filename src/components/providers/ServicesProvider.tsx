import { useEffect, useState, type PropsWithChildren } from 'react';
import type { i18n } from 'i18next';
import type { FirebaseSettings } from '../../device/firebase-settings';
import { useDevice } from '../../hooks/useDevice';
import { ServicesContext } from '../../hooks/useServices';
import { createFirebaseBackend } from '../../services/backend/firebase-backend';
import { createServices, type Services } from '../../services/create-services';
import { logError } from '../../services/errors';

interface ServicesProviderProps extends PropsWithChildren {
  settings: FirebaseSettings;
  translations: i18n;
}

/** Runs the services while mounted. The splash screen covers their start. */
export function ServicesProvider({
  settings,
  translations,
  children,
}: ServicesProviderProps) {
  const device = useDevice();
  const [services, setServices] = useState<Services | null>(null);
  const [startError, setStartError] = useState<unknown>(null);

  useEffect(() => {
    const backend = createFirebaseBackend(settings);
    const starting = createServices(device, backend, translations);
    starting.then(setServices, setStartError);
    return () => {
      starting
        .then(
          started => started.dispose(),
          () => backend.dispose(),
        )
        .catch(logError);
    };
  }, [device, settings, translations]);

  if (startError) {
    throw startError;
  }
  return (
    services && <ServicesContext value={services}>{children}</ServicesContext>
  );
}
