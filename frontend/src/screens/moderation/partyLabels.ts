import type { Persona } from '@carrel/common/entities/connection';
import type { Party } from '@carrel/common/entities/moderation';
import type { TFunction } from 'i18next';

export function getPersonaName(t: TFunction, persona: Persona | null | undefined): string {
  return persona?.pseudonym ?? t('chat.deletedUser');
}

export function getPartyDetails(t: TFunction, { role, isMinor }: Party): string[] {
  return [t(`roles.${role}`), t(isMinor ? 'moderation.minor' : 'moderation.adult')];
}
