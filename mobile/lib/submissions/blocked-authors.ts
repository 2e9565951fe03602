import { idSchema } from '@saltbush/core/api/common';
import { useMemo } from 'react';
import { z } from 'zod';
import type { Setting } from '../settings/settings';
import { useSetting } from '../settings/use-setting';

const authorSchema = z.object({ id: idSchema, name: z.string() });
export type Author = z.infer<typeof authorSchema>;

/** On the device, so that a block takes effect offline and covers downloaded reviews. */
const BLOCKED_AUTHORS_SETTING: Setting<Author[]> = {
  key: 'blockedAuthors',
  scope: 'account',
  schema: z.array(authorSchema),
  defaultValue: [],
};

interface BlockedAuthors {
  authors: Author[];
  /** Every list of other travellers' content leaves these authors out. */
  blockedIds: ReadonlySet<string>;
  blockAuthor: (author: Author) => void;
  unblockAuthor: (authorId: string) => void;
}

export function useBlockedAuthors(): BlockedAuthors {
  const { value: authors, updateValue } = useSetting(BLOCKED_AUTHORS_SETTING);
  return {
    authors,
    blockedIds: useMemo(() => new Set(authors.map(({ id }) => id)), [authors]),
    blockAuthor: (author) =>
      updateValue((current) => [author, ...current.filter(({ id }) => id !== author.id)]),
    unblockAuthor: (authorId) => updateValue((current) => current.filter(({ id }) => id !== authorId)),
  };
}
