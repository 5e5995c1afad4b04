import { createServerClient } from '../../../dev/room/server-client';

export default function checkEmulatorLog(): Promise<void> {
  const callServer = createServerClient(process.env.ROOM_URL!);
  return callServer('assertNoExternalRequest');
}
