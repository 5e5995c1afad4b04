import { createContext } from 'react';
import type { AccountServices } from '../services/account/account-services';
import type { Services } from '../services/create-services';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<Services | null>(null);
export const AccountContext = createContext<AccountServices | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

/** The services of the signed-in user. */
export function useAccount(): AccountServices {
  return useRequiredContext(AccountContext, 'AccountContext');
}
