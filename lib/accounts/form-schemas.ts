import { z } from 'zod';

import {
  zAccountInput,
  zCredentials,
  zPasswordReset,
  zPasswordResetRequest,
  zWorkspaceInput,
} from '@/lib/api/generated/zod.gen';

// Keyboards append a space to a suggestion. The server trims names and addresses before it validates them too.
const email = z.string().trim().pipe(zCredentials.shape.email);
const name = z.string().trim().pipe(zWorkspaceInput.shape.name);

export const credentialsSchema = zCredentials.extend({ email });
export const accountSchema = zAccountInput.extend({ email, displayName: name });
export const resetRequestSchema = zPasswordResetRequest.extend({ email });
export const resetConfirmationSchema = zPasswordReset.omit({ email: true });
export const nameSchema = z.object({ name });
