import type { NetworkLink } from '../network/network-link';
import type { ServerClient } from './server-client';

/** A gateway link that lives in the room's Node process. */
export async function openRemoteLink(
  callServer: ServerClient,
): Promise<NetworkLink> {
  const { linkIndex, address } = await callServer('openLink');
  return {
    address,
    setMode: mode => callServer('setLinkMode', linkIndex, mode),
    dropNextReply: text => callServer('dropNextReply', linkIndex, text),
    getDroppedReplyCount: () => callServer('getDroppedReplyCount', linkIndex),
    close: () => callServer('closeLink', linkIndex),
  };
}
