import { useRouter } from 'expo-router';
import { useCallback } from 'react';
import type { ImportedSong } from '../import/importResult';
import { useServices } from '../services/ServicesContext';
import type { Song, SongContent } from '../song/song';
import { useHandedOverValue, type Handover } from './handover';

/** A song that is not in the library yet. */
export interface Draft {
  content: SongContent;
  /** Where an imported song's key comes from. Omitted when the user chose the key. */
  keySource?: ImportedSong['keySource'];
  unreadablePageNumbers?: number[];
  /** When set, saving calls it and returns to the previous screen instead of opening the Lead Sheet. */
  onSaved?: (song: Song) => void;
}

const drafts: Handover<Draft> = new Map();

/** Returns a function that opens `draft` in Review, on top of the current screen or in its place. */
export function useOpenDraft() {
  const router = useRouter();
  const { generateId } = useServices();
  return useCallback(
    (draft: Draft, navigationMethod: 'navigate' | 'replace' = 'navigate') => {
      const draftId = generateId();
      drafts.set(draftId, draft);
      router[navigationMethod]({ pathname: '/review', params: { draftId } });
    },
    [generateId, router],
  );
}

export function useDraft(draftId: string): Draft | null {
  return useHandedOverValue(drafts, draftId);
}
