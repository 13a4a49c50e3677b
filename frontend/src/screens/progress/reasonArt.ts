import type { XpReason } from '@carrel/common/entities/progress';
import type { IconName } from '../../components/Icon';
import { AVATAR_FILLS } from '../../utils/avatarArt';

export const ART_BY_REASON: Record<XpReason, { icon: IconName; fill: string }> = {
  firstMessage: { icon: 'hand-left', fill: AVATAR_FILLS.yellow },
  fiftyMessages: { icon: 'chatbubbles', fill: AVATAR_FILLS.blue },
  reveal: { icon: 'eye', fill: AVATAR_FILLS.pink },
  call: { icon: 'call', fill: AVATAR_FILLS.green },
  meetup: { icon: 'cafe', fill: AVATAR_FILLS.orange },
  coachSession: { icon: 'sparkles', fill: AVATAR_FILLS.purple },
};
