import { z } from 'zod';

export const AVATAR_SHAPES = ['circle', 'square', 'hexagon', 'arch', 'flower'] as const;

// prettier-ignore
export const AVATAR_COLOURS = ['red', 'orange', 'yellow', 'green', 'teal', 'blue', 'purple', 'pink', 'brown', 'grey'] as const;

// prettier-ignore
export const AVATAR_EMOJI = ['🦉', '🦊', '🐼', '🐙', '🐢', '🐝', '🐳', '🦋', '🐧', '🌵', '🌻', '🚀', '🎧', '📚', '🔭'] as const;

export const avatarSchema = z.object({
  shape: z.enum(AVATAR_SHAPES),
  colour: z.enum(AVATAR_COLOURS),
  emoji: z.enum(AVATAR_EMOJI),
});

export type AvatarDesign = z.infer<typeof avatarSchema>;
