import * as account from './account';
import * as capture from './capture';
import * as common from './common';
import * as errors from './errors';
import * as groups from './groups';
import * as records from './records';
import * as sessions from './sessions';

export const en = {
  ...account,
  ...capture,
  ...common,
  ...errors,
  ...groups,
  ...records,
  ...sessions,
} as const;
