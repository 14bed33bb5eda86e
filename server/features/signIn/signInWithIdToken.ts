import { randomUUID } from 'node:crypto';

import { TEXT_LENGTHS } from '../../../contract/limits';
import { hasVisibleCharacter, normalizeEmail, normalizeText } from '../../../contract/text';
import type { ServerContext } from '../../context';
import { querySingleRow } from '../../db/scope';
import { computeHash } from '../../hash';
import { HttpError } from '../../http/httpError';
import type { IdentityClaims } from '../../outside/identityProvider';
import type { Settings } from '../../settings';
import { runTransaction, type UnitOfWork } from '../../unitOfWork';
import { assertNotAgeBlocked } from '../accounts/ageCheck';
import { createSession } from '../accounts/sessions';
import { markUserRostersChanged } from '../classes/classVersions';
import { copySuspensionToUser } from '../moderation/suspensions';
import { pickDefaultAvatarUrl } from '../shop/starterCatalogue';
import { acceptStaffInvitation } from '../staff/appointStaff';
import { callIssuer } from './callIssuer';

// Not derived from the e-mail address, which classmates must not see.
const FALLBACK_DISPLAY_NAME = 'New member';
// Controls, unpaired surrogates, and the bidirectional overrides that reorder adjacent text.
const UNSAFE_NAME_CHARACTERS = /[\p{Cc}\p{Surrogate}\u202A-\u202E\u2066-\u2069]/gu;

type Identity = { googleSub: string; subjectHash: string; email: string; name: string | null };

export async function signInWithIdToken(
  context: ServerContext,
  idToken: string,
): Promise<{ token: string }> {
  const claims = await callIssuer(context, (provider) => provider.verifyIdToken(idToken));
  const identity = requireSchoolIdentity(context.settings, claims);

  return runTransaction(context, async (work) => {
    const userId = await saveUser(work, identity);
    // Checked after the upsert, which waits for an age check in progress on the same account.
    await assertNotAgeBlocked(work, identity.subjectHash);
    await acceptStaffInvitation(work, userId, identity.email);
    return { token: await createSession(work, userId) };
  });
}

function requireSchoolIdentity(settings: Settings, claims: IdentityClaims): Identity {
  const isSchoolDomain = settings.SCHOOL_DOMAINS.includes(claims.hd?.toLowerCase() ?? '');
  if (!claims.email || claims.email_verified !== true || !isSchoolDomain) {
    throw new HttpError(403, 'not_school_account', 'Sign in with your school Google account.');
  }
  return {
    googleSub: claims.sub,
    subjectHash: computeHash(claims.sub),
    email: normalizeEmail(claims.email),
    name: sanitizeName(claims.name ?? ''),
  };
}

function sanitizeName(name: string): string | null {
  const safeName = normalizeText(name.replace(UNSAFE_NAME_CHARACTERS, ' '));
  if (!hasVisibleCharacter(safeName)) return null;
  return Array.from(safeName).slice(0, TEXT_LENGTHS.name.max).join('');
}

/** Creates the user, or refreshes their name and e-mail address, and returns their id. */
async function saveUser(work: UnitOfWork, identity: Identity): Promise<string> {
  const newId = randomUUID();
  const { id, isRenamed } = await querySingleRow<{ id: string; isRenamed: boolean | null }>(
    work,
    `WITH previous AS (SELECT display_name FROM users WHERE subject_hash = $subjectHash)
     INSERT INTO users (id, google_sub, subject_hash, email, display_name, created_at)
     VALUES ($newId, $googleSub, $subjectHash, $email, coalesce($name, $fallbackName), $now)
     ON CONFLICT (subject_hash)
       DO UPDATE SET email = $email, display_name = coalesce($name, users.display_name)
     RETURNING id, display_name <> (SELECT display_name FROM previous) AS "isRenamed"`,
    { ...identity, newId, fallbackName: FALLBACK_DISPLAY_NAME, now: work.now },
  );

  if (id === newId) {
    await work.models.Profile.create(
      { userId: id, defaultAvatarUrl: pickDefaultAvatarUrl() },
      { transaction: work.transaction },
    );
    await copySuspensionToUser(work, identity.subjectHash);
  }
  if (isRenamed) await markUserRostersChanged(work, id);
  return id;
}
