import { type Author, MAX_BLOCKED_AUTHOR_COUNT } from '@saltbush/core/api/account';
import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { UserFacingError } from '../feedback/errors';
import { readProfile, updateProfile } from '../profile/repository';
import { useProfile } from '../profile/use-profile';
import { useRuntime } from '../runtime/context';
import { getTimestamp } from '../runtime/runtime';

interface BlockedAuthors {
  authors: Author[];
  /** Every list of other travellers' content leaves these authors out, so a block also covers downloaded reviews. */
  blockedIds: ReadonlySet<string>;
  blockAuthor: (author: Author) => void;
  unblockAuthor: (authorId: string) => void;
}

export function useBlockedAuthors(): BlockedAuthors {
  const runtime = useRuntime();
  const { blockedAuthors } = useProfile().profile;
  const { mutate: saveBlock } = useMutation({
    mutationFn: ({ authorId, blockedAuthor }: { authorId: string; blockedAuthor?: Author }) =>
      runtime.database.runTransaction(async (transaction) => {
        const others =
          (await readProfile(transaction)).blockedAuthors?.filter(({ id }) => id !== authorId) ?? [];
        const authors = blockedAuthor ? [blockedAuthor, ...others] : others;
        if (authors.length > MAX_BLOCKED_AUTHOR_COUNT)
          throw new UserFacingError(`You can block up to ${MAX_BLOCKED_AUTHOR_COUNT} travellers.`);
        await updateProfile(transaction, { blockedAuthors: authors }, getTimestamp(runtime));
      }),
    onSuccess(_result, { authorId, blockedAuthor }): void {
      if (!blockedAuthor) return;
      runtime.feedback.showToast({
        message: `Blocked ${blockedAuthor.name}`,
        action: { label: 'Undo', onPress: () => saveBlock({ authorId }) },
      });
    },
  });
  return {
    authors: blockedAuthors ?? [],
    blockedIds: useMemo(() => new Set(blockedAuthors?.map(({ id }) => id)), [blockedAuthors]),
    blockAuthor: (author) => saveBlock({ authorId: author.id, blockedAuthor: author }),
    unblockAuthor: (authorId) => saveBlock({ authorId }),
  };
}
