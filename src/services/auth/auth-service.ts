import { emailSchema, signInCodeSchema } from '../../domain/inputs';
import type { AccountManager } from '../account/account-manager';
import type { PhoneContext } from '../context';

export interface AuthService extends Pick<
  AccountManager,
  'signIn' | 'signOut' | 'deleteAccount'
> {
  requestCode(email: string): Promise<void>;
  /** Signs in if the code is right. */
  verifyCode(email: string, code: string): Promise<void>;
  /** Resolves to false if the user cancels. */
  signInWithPasskey(): Promise<boolean>;
}

export function createAuthService(
  { api, device }: PhoneContext,
  { signIn, signOut, deleteAccount }: AccountManager,
): AuthService {
  return {
    signIn,
    signOut,
    deleteAccount,
    async requestCode(email) {
      await api.call('requestCode', { email: emailSchema.parse(email) });
    },
    async verifyCode(email, code) {
      const grant = await api.call('verifyCode', {
        email: emailSchema.parse(email),
        code: signInCodeSchema.parse(code),
      });
      await signIn(grant);
    },
    async signInWithPasskey() {
      const { challengeId, options } = await api.call('startPasskeySignIn', {});
      const response = await device.passkeys.getAssertion(options);
      if (response) {
        await signIn(
          await api.call('finishPasskeySignIn', { challengeId, response }),
        );
      }
      return response !== null;
    },
  };
}
