export const LANGUAGES = ['en', 'fr', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const ARCHETYPES = ['leader', 'hero', 'specialist', 'troop'] as const;
export type Archetype = (typeof ARCHETYPES)[number];

export const STAT_KEYS = ['M', 'WS', 'BS', 'S', 'T', 'W', 'I', 'A', 'Ld'] as const;
