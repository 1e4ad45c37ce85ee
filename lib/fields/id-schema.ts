import { z } from 'zod';

import { reportIssue } from '@/lib/fields/value-issues';

/** Ids in values are compared as strings, so only the lowercase form is valid. */
export const idSchema = z.guid(reportIssue('invalidType')).lowercase(reportIssue('invalidType'));
