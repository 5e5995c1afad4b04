export { createSignInGrant } from '../../functions/src/sign-in/grant';
export { connectServer, type EmulatorServer } from './connect-server';
export { createPeople, type Person } from './people';
export {
  seedAccounts,
  seedUniqueAccounts,
  type SeededAccount,
} from './seed-accounts';
export {
  seedAttendees,
  seedGroup,
  type GroupPlan,
  type SeededGroup,
} from './seed-group';
export { planSessions, seedSessions, type SessionPlan } from './seed-sessions';
