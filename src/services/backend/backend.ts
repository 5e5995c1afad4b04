import type { Unsubscribe } from '../../device/subscription';
import type {
  CallableName,
  CallableReply,
  CallableRequest,
} from '../../domain/api';
import type { ProfileFields } from '../../redux/slices/table-rows';
import type {
  CloudQuery,
  CollectionDocuments,
  CollectionName,
} from './queries';

export interface QueryListener<Document> {
  /** The documents added or changed since the last call, as confirmed by the server. */
  onDocuments(documents: Document[]): void;
  /** The connection is lost. The listener resumes by itself. */
  onDisconnect?(): void;
  /** The listener has ended. */
  onError(error: unknown): void;
}

/** The cloud. A final rejection is a Refusal; any other failure may be retried. */
export interface Backend {
  call<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ): Promise<CallableReply<Name>>;
  updateUser(userId: string, fields: ProfileFields): Promise<void>;
  listen<Name extends CollectionName>(
    query: CloudQuery<Name>,
    listener: QueryListener<CollectionDocuments[Name]>,
  ): Unsubscribe;
  /** Reopens the listeners' connection now instead of after their backoff. */
  reconnect(): Promise<void>;
  signIn(token: string): Promise<void>;
  signOut(): Promise<void>;
  /** First called once the stored user is known, which a stalled network can delay. */
  onUserChange(handler: (userId: string | null) => void): Unsubscribe;
  dispose(): Promise<void>;
}
