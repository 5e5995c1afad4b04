import { createFirebaseBackend } from '../../src/services/backend/firebase-backend';
import {
  createServices,
  type Services,
} from '../../src/services/create-services';
import type { SimulatedPhone } from './simulated-phone';

/** Launches the app's services without screens, against the emulators. */
export function launchServices(phone: SimulatedPhone): Promise<Services> {
  const device = phone.launch();
  const backend = createFirebaseBackend(phone.getFirebaseSettings(device));
  return createServices(device, backend);
}
