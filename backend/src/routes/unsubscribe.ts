import { ApiError, documentIdSchema, type RateLimit } from '@carrel/common/api/endpoint';
import type { Profile } from '@carrel/common/entities/profile';
import type { Request } from 'express';
import { z } from 'zod';
import type { BackendContext } from '../context';
import type { Route } from '../http/route';
import { getPreferences } from '../models/preferences';
import { findProfile } from '../models/profiles';
import { enforceRateLimit } from '../models/rateLimits';
import { getTranslator } from '../notifications/translator';
import { createUnsubscribeToken, UNSUBSCRIBE_PATH } from '../notifications/unsubscribeLink';
import { areSecretsEqual } from '../utils/keyedHash';

const RATE_LIMIT: RateLimit = { maxCount: 30, windowSeconds: 60 };

const linkSchema = z.object({ userId: documentIdSchema, token: z.string() });

async function getLinkOwner(context: BackendContext, request: Request): Promise<Profile> {
  const { data: link } = linkSchema.safeParse(request.query);
  if (
    !link ||
    !areSecretsEqual(link.token, createUnsubscribeToken(context.settings, link.userId))
  ) {
    throw new ApiError('forbidden');
  }
  await enforceRateLimit(context, `${UNSUBSCRIBE_PATH}:${link.userId}`, RATE_LIMIT);
  const profile = await findProfile(link.userId);
  if (!profile) throw new ApiError('not_found');
  return profile;
}

/** `bodyHtml` comes from the locale catalogues, never from a user. */
function renderPage(language: string, bodyHtml: string): string {
  return `<!doctype html><html lang="${language}" dir="auto"><meta charset="utf-8">
<meta name="viewport" content="width=device-width"><title>Carrel</title>
<body style="font: 18px system-ui; margin: 20vh 24px; text-align: center">${bodyHtml}</body></html>`;
}

export const unsubscribeRoutes: Route[] = [
  {
    // Mail scanners fetch links, so GET changes nothing; the page submits the RFC 8058 POST.
    method: 'get',
    path: UNSUBSCRIBE_PATH,
    async handle(context, request, response) {
      const { language } = await getLinkOwner(context, request);
      const translate = await getTranslator(language);
      const form = `<form method="post"><button>${translate('mail.unsubscribe')}</button></form>`;
      response.send(renderPage(language, `${form}<script>document.forms[0].submit()</script>`));
    },
  },
  {
    method: 'post',
    path: UNSUBSCRIBE_PATH,
    async handle(context, request, response) {
      const { userId, language } = await getLinkOwner(context, request);
      await getPreferences().doc(userId).update({ digestEnabled: false });
      const translate = await getTranslator(language);
      response.send(renderPage(language, `<p>${translate('mail.unsubscribed')}</p>`));
    },
  },
];
