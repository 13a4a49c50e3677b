import { useEffect, useState } from 'react';
import { useSession } from '../contexts/SessionContext';

/** Text that survives leaving the screen and restarting. `name` must not change while mounted. */
export function useDraft(name: string) {
  const { storage } = useSession();
  const key = `draft/${name}`;
  const [draft, setDraft] = useState(() => storage.read<string>(key) ?? '');
  useEffect(() => storage.writeCache(key, draft), [storage, key, draft]);

  /** Keeps whatever was typed after `sentText` while it was being stored. */
  function removeSentText(sentText: string): void {
    setDraft((current) =>
      current.startsWith(sentText) ? current.slice(sentText.length) : current,
    );
  }

  return { draft, setDraft, removeSentText };
}
