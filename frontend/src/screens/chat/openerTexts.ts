import type { PersonCard } from '@carrel/common/entities/profile';
import { getAllGoals, getSharedGoals } from '@carrel/common/goals';
import type { TFunction } from 'i18next';

type Speaker = Pick<PersonCard, 'role' | 'goals' | 'expertise'>;

function getRoleOpenerKey(sender: Speaker, partner: Speaker) {
  if (sender.role === 'student') return `openers.to.${partner.role}` as const;
  return partner.role === 'student' ? 'openers.offerHelp' : 'openers.colleague';
}

export function getOpeners(t: TFunction, sender: Speaker, partner: Speaker): string[] {
  const sharedGoals = getSharedGoals(sender, partner);
  const topics =
    sharedGoals.length > 0 ? sharedGoals : [...getAllGoals(partner), ...getAllGoals(sender)];
  const [firstGoal = t('goalFields.studying'), secondGoal = firstGoal] = topics.map((goal) =>
    t(`goals.${goal}`),
  );
  return [
    t('openers.interest', { goal: firstGoal }),
    t('openers.challenge', { goal: secondGoal }),
    t(getRoleOpenerKey(sender, partner)),
  ];
}
