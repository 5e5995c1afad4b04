import { failure, inputError } from './errors';
import { csv, notification, person } from './records';

export const en = { csv, failure, inputError, notification, person } as const;
