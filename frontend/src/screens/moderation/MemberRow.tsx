import type { Persona } from '@carrel/common/entities/connection';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonRow } from '../../components/PersonRow';
import { getPersonaName } from './partyLabels';

type MemberRowProps = Pick<ComponentProps<typeof PersonRow>, 'details' | 'children'> & {
  persona: Persona | null;
};

export function MemberRow({ persona, ...props }: MemberRowProps) {
  const { t } = useTranslation();
  return (
    <PersonRow
      avatar={persona?.avatar ?? null}
      name={getPersonaName(t, persona)}
      details={[persona && t(`roles.${persona.role}`)]}
      {...props}
    />
  );
}
