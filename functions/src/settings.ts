import {
  defineInt,
  defineSecret,
  defineString,
} from 'firebase-functions/params';
import { createSmtpMailer } from './mailer';
import type { ServerOptions } from './server';

const smtpUrl = defineSecret('SMTP_URL');
const hashKey = defineSecret('HASH_KEY');
const mailFrom = defineString('MAIL_FROM', {
  description: 'From header of sign-in mail',
});
const relyingPartyId = defineString('PASSKEY_RP_ID', {
  description: 'Domain that passkeys are registered to',
});
const passkeyOrigins = defineString('PASSKEY_ORIGINS', {
  description: 'Comma-separated origins that may use passkeys',
});

export const SECRETS = [smtpUrl, hashKey];

export const commandMinInstances = defineInt('COMMAND_MIN_INSTANCES', {
  description: 'Instances of runCommand kept warm',
  default: 1,
});

/** Parameter values exist only at run time, not while a deploy loads the module. */
export function readServerOptions(): ServerOptions {
  return {
    hashKey: hashKey.value(),
    mailer: createSmtpMailer(smtpUrl.value(), mailFrom.value()),
    relyingParty: {
      id: relyingPartyId.value(),
      origins: passkeyOrigins
        .value()
        .split(',')
        .map(origin => origin.trim()),
    },
  };
}
