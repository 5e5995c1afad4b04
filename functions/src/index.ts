import { once } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import {
  onDocumentCreated,
  onDocumentUpdated,
} from 'firebase-functions/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { copyDisplayName } from './accounts/copy-display-name';
import { handleDeleteAccount } from './accounts/delete-account';
import { handleFetchKeys } from './accounts/fetch-keys';
import {
  allowAnonymous,
  createCallableFactory,
  requireSignIn,
} from './callable';
import { handleRunCommand } from './commands/run-command';
import { handleCreateGroup } from './groups/create-group';
import { handleDeleteGroup } from './groups/delete-group';
import { handleRegenerateJoinCode } from './groups/join-codes';
import { handleJoinGroup } from './groups/join-group';
import { runPurgeJob } from './groups/purge';
import { createServer } from './server';
import { commandMinInstances, readServerOptions, SECRETS } from './settings';
import { handleRequestCode, handleVerifyCode } from './sign-in/email-codes';
import {
  handleFinishPasskeyRegistration,
  handleStartPasskeyRegistration,
} from './sign-in/passkey-registration';
import {
  handleFinishPasskeySignIn,
  handleStartPasskeySignIn,
} from './sign-in/passkey-sign-in';

setGlobalOptions({ memory: '512MiB', secrets: SECRETS });

const app = initializeApp();
const getServer = once(() => createServer(app, readServerOptions()));
const defineCallable = createCallableFactory(getServer);

export const requestCode = defineCallable(
  'requestCode',
  allowAnonymous,
  handleRequestCode,
);
export const verifyCode = defineCallable(
  'verifyCode',
  allowAnonymous,
  handleVerifyCode,
);
export const startPasskeySignIn = defineCallable(
  'startPasskeySignIn',
  allowAnonymous,
  handleStartPasskeySignIn,
);
export const finishPasskeySignIn = defineCallable(
  'finishPasskeySignIn',
  allowAnonymous,
  handleFinishPasskeySignIn,
);
export const startPasskeyRegistration = defineCallable(
  'startPasskeyRegistration',
  requireSignIn,
  handleStartPasskeyRegistration,
);
export const finishPasskeyRegistration = defineCallable(
  'finishPasskeyRegistration',
  requireSignIn,
  handleFinishPasskeyRegistration,
);
export const deleteAccount = defineCallable(
  'deleteAccount',
  requireSignIn,
  handleDeleteAccount,
);
export const fetchKeys = defineCallable(
  'fetchKeys',
  requireSignIn,
  handleFetchKeys,
);
export const createGroup = defineCallable(
  'createGroup',
  requireSignIn,
  handleCreateGroup,
);
export const joinGroup = defineCallable(
  'joinGroup',
  requireSignIn,
  handleJoinGroup,
);
export const regenerateJoinCode = defineCallable(
  'regenerateJoinCode',
  requireSignIn,
  handleRegenerateJoinCode,
);
export const deleteGroup = defineCallable(
  'deleteGroup',
  requireSignIn,
  handleDeleteGroup,
);
export const runCommand = defineCallable(
  'runCommand',
  requireSignIn,
  handleRunCommand,
  {
    minInstances: commandMinInstances,
  },
);

export const propagateDisplayName = onDocumentUpdated(
  { document: 'users/{userId}', retry: true },
  async ({ data, params }) => {
    if (data?.before.get('displayName') !== data?.after.get('displayName')) {
      await copyDisplayName(getServer(), params.userId);
    }
  },
);

export const purgeDeletedData = onDocumentCreated(
  { document: 'purgeJobs/{jobId}', retry: true, timeoutSeconds: 540 },
  ({ params }) => runPurgeJob(getServer(), params.jobId),
);
